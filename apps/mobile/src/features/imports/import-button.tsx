import type { ImportKind } from "@panetally/contracts/imports/columns";
import type { ReactNode } from "react";

import { IconButton } from "@/components/ui/button";
import { useLocalizer } from "@/hooks/use-localizer";

import { IMPORT_TITLE_KEYS } from "./import-kinds";

type ImportButtonProps = { readonly kind: ImportKind; readonly onPress: () => void };

/** For a list's header. */
export function ImportButton({ kind, onPress }: ImportButtonProps): ReactNode {
  const { t } = useLocalizer();
  return (
    <IconButton
      icon="import"
      label={t(IMPORT_TITLE_KEYS[kind])}
      onPress={onPress}
      testID="action-import"
    />
  );
}
