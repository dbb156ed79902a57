import * as Context from "effect/Context";

import type { Connection } from "./connection";

/** The directory of SQLite files. */
export class DatabaseFiles extends Context.Service<
  DatabaseFiles,
  {
    /** Opens a new connection. Creates the file if it does not exist. */
    readonly connect: (name: string) => Promise<Connection>;
    /** The file must be closed. Succeeds if it does not exist. */
    readonly remove: (name: string) => Promise<void>;
    /** How many files can exist at once, including journals. */
    readonly maxFileCount: number;
  }
>()("DatabaseFiles") {}
