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

/** Returns an integer from 0 to `limit` - 1, from a 32-bit linear congruential generator. */
export function drawInteger(context: Context, limit: number): number {
  context.randomState = (Math.imul(context.randomState, 1_664_525) + 1_013_904_223) | 0;
  return (((context.randomState >>> 16) * limit) / 65_536) | 0;
}
