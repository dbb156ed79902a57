/** Lets a test make one of a stand-in's operations fail. */
export const faults = () => {
  let fault: { countdown: number; error: Error; isPermanent: boolean } | undefined;
  return {
    /** The stand-in calls this before each operation. */
    pass: () => {
      if (fault === undefined) return;
      fault.countdown--;
      if (fault.countdown === 0 || (fault.isPermanent && fault.countdown < 0)) throw fault.error;
    },
    /** Makes the nth operation from now fail, once. The first is 1. */
    failAt: (nth: number, error = new Error("disk I/O error")) => {
      fault = { countdown: nth, error, isPermanent: false };
    },
    /** Makes the nth operation from now fail, and every later one. */
    failFrom: (nth: number) => {
      fault = { countdown: nth, error: new Error("disk I/O error"), isPermanent: true };
    },
    /** Withdraws the failure, and tells whether it was reached. */
    mend: () => {
      const struck = fault !== undefined && fault.countdown <= 0;
      fault = undefined;
      return struck;
    },
  };
};
