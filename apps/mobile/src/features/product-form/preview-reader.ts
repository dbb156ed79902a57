import type { NumberFields } from "@panetally/i18n/number-fields";

import { valueAt } from "@/components/form/form-state";
import type { ReadNumber } from "@/components/form/use-form";

/** Reads `values` as a form does, but marks no field: unreadable text is null. */
export const createPreviewReader =
  (values: unknown, numbers: NumberFields): ReadNumber =>
  (path, kind) => {
    const text = String(valueAt(values, path));
    const parsed =
      typeof kind === "string" ? numbers.parse(text, kind) : numbers.parseSide(text, kind.side);
    return parsed.ok ? parsed.value : null;
  };
