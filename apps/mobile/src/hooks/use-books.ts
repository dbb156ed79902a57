import { createContext, type Context } from "react";

import { useProvided } from "@/hooks/use-provided";
import type { Books } from "@/lib/books";

export const BooksContext: Context<Books | null> = createContext<Books | null>(null);

export const useBooks = (): Books => useProvided(BooksContext);
