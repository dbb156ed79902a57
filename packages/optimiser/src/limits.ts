/** The most pieces that one problem may demand. */
export const MAX_PIECE_COUNT = 2000;
