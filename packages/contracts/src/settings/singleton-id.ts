/** The id of the one settings record and of the one device record. */
export const SINGLETON_ID = "only";
