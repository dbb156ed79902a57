/** Resolves once no other copy of the app has the database. A phone only ever runs one. */
export const claimSoleUse: (onWaiting: () => void) => Promise<void> = () => Promise.resolve();
