import { createContext, type Context } from "react";

import { useProvided } from "@/hooks/use-provided";
import type { Database } from "@/lib/database";

export const DatabaseContext: Context<Database | null> = createContext<Database | null>(null);

export const useDatabase = (): Database => useProvided(DatabaseContext);
