/** The quote's editor, with its lines brought up to date with the job's openings. */
export const getQuoteOpeningsRoute = (jobId: string): string =>
  `/jobs/${jobId}/quote/edit?source=survey`;
