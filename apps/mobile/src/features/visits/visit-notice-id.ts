export const createVisitNoticeId = (jobId: string, visitId: string): string =>
  `visit:${jobId}:${visitId}`;

/** Undefined if `noticeId` is not that of a visit. */
export const getNoticeJobId = (noticeId: string): string | undefined =>
  /^visit:([^:]+):/.exec(noticeId)?.[1];
