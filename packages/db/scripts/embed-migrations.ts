import { writeFileSync } from "node:fs";

import { readMigrations } from "./read-migrations";

// A phone has no migrations folder to read, so the SQL travels as a module.
writeFileSync(
  "src/migrations.ts",
  `// Written by \`npm run generate\` in this package. Do not edit.
export const MIGRATIONS: ReadonlyArray<string> = ${JSON.stringify(readMigrations("migrations"), null, 2)};
`,
);
