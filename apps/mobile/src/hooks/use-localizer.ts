import type { Localizer } from "@panetally/i18n/localizer";
import { createContext, type Context } from "react";

import { useProvided } from "@/hooks/use-provided";

export const LocalizerContext: Context<Localizer | null> = createContext<Localizer | null>(null);

/** Words, formats and typed numbers, in the user's language and currency. */
export const useLocalizer = (): Localizer => useProvided(LocalizerContext);
