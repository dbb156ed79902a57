import type { Localizer } from "@panetally/i18n/localizer";
import { toIssuedCurrency } from "@panetally/services/documents/issued-currency";
import {
  createSettingsLocalizer,
  type DocumentSources,
} from "@panetally/services/documents/sources";
import type { ReactNode } from "react";

import { LocalizerContext } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";

type Sources<Detail> = Detail & Pick<DocumentSources, "settings">;

/** The document of `detail` in the currency that it was issued in, with a localizer for that currency in the app's language. */
export function useIssuedCurrency<Detail extends Pick<DocumentSources, "letterhead">>(
  detail: Detail,
): { readonly sources: Sources<Detail>; readonly localizer: Localizer } {
  const sources = toIssuedCurrency({ ...detail, settings: useSettings() });
  return { sources, localizer: createSettingsLocalizer(sources.settings) };
}

type IssuedSymbolProps = Pick<DocumentSources, "letterhead"> & { readonly children: ReactNode };

/** Its children format stored amounts with the symbol that the document was issued with. */
export function IssuedSymbol({ letterhead, children }: IssuedSymbolProps): ReactNode {
  const settings = useSettings();
  const currencySymbol = letterhead?.currency.symbol ?? settings.currencySymbol;
  return (
    <LocalizerContext value={createSettingsLocalizer({ ...settings, currencySymbol })}>
      {children}
    </LocalizerContext>
  );
}
