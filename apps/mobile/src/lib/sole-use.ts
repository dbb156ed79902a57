/** Resolves once no other copy of the app has the database. A phone only ever runs one. */
export const claimSoleUse: (onWaiting: () => void) => Promise<void> = () => Promise.resolve();

/** Restarts the app and returns true if `openError` means that an exiting copy has the database. */
export const restartIfDatabaseLocked: (openError: unknown) => boolean = () => false;
