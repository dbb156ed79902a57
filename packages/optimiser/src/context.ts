/** Which gaps are worth listing. */
export interface GapLimits {
  minimumSide: number;
  minimumArea: number;
  readonly maxGapCount: number;
}

/** What every step of one search shares. Its limits suit the pieces that are being placed. */
export interface Context extends GapLimits {
  /** The least that a cut can take off a part, with its kerf. 0 if there is no minimum strip. */
  readonly stripWidth: number;
  /** The work done so far. Each operation adds a constant in proportion to its time without a JIT. */
  work: number;
  randomState: number;
}

/** Returns an integer below `limit`, which is at most 2^16, from a linear congruential generator. */
export function drawInteger(context: Context, limit: number): number {
  const state = (Math.imul(context.randomState, 1_664_525) + 1_013_904_223) | 0;
  context.randomState = state;
  return ((state >>> 16) * limit) >>> 16;
}
