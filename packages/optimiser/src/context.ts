/** What every step of one search shares. */
export interface Context {
  /** The least that a cut can take off a part, with its kerf. 0 if there is no minimum strip. */
  readonly stripWidth: number;
  /** The smallest of the pieces that are being placed. A smaller gap is waste. */
  minimumSide: number;
  minimumArea: number;
  /** The work done so far. Each operation adds a constant in proportion to its time without a JIT. */
  work: number;
  randomState: number;
}

/** Returns an integer from 0 to `limit` - 1, from a 32-bit linear congruential generator. */
export function drawInteger(context: Context, limit: number): number {
  context.randomState = (Math.imul(context.randomState, 1_664_525) + 1_013_904_223) | 0;
  return (((context.randomState >>> 16) * limit) / 65_536) | 0;
}
