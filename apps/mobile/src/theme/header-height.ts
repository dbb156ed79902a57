/** The tallest header, without the top inset. Sheets and dialogs leave it free for a toast. */
export const HEADER_HEIGHT = 56;
