import type { Labelled } from "@panetally/services/documents/page-view";
import type { ReactNode } from "react";

import { SumLine } from "@/components/ui/sum-line";

export function SumRows({ rows }: { readonly rows: ReadonlyArray<Labelled> }): ReactNode {
  return rows.map(({ key, ...row }) => (
    <SumLine
      key={key}
      name={key}
      variant={key === "total" || key === "balance" ? "result" : "part"}
      {...row}
    />
  ));
}
