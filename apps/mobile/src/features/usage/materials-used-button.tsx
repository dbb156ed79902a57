import type { Line } from "@panetally/contracts/billing/records";
import type { JobId } from "@panetally/contracts/ids";
import { priceOf, sumOf } from "@panetally/contracts/numbers";
import { Markup } from "@panetally/contracts/stock/inputs";
import { linesFromUsages, sumUsageCosts, type NamedUsage } from "@panetally/contracts/stock/usage";
import { jobUsages } from "@panetally/persistence/queries/usages";
import { useState, type ReactNode } from "react";

import { FormSheet } from "@/components/form/form-sheet";
import { NumberField } from "@/components/form/number-field";
import { useForm } from "@/components/form/use-form";
import { useTypedNumber } from "@/components/form/use-typed-number";
import { Button } from "@/components/ui/button";
import { Rows } from "@/components/ui/card";
import { PricedRow } from "@/components/ui/ledger-row";
import { Row } from "@/components/ui/row";
import { Amount } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";

type AddProps = { readonly onAdd: (lines: ReadonlyArray<Omit<Line, "id">>) => void };

type MarkupSheetProps = AddProps & {
  readonly usages: ReadonlyArray<NamedUsage>;
  readonly onClose: () => void;
};

function MarkupSheet({ usages, onAdd, onClose }: MarkupSheetProps): ReactNode {
  const { t, format } = useLocalizer();
  const form = useForm({
    initial: { markupPercent: "" },
    schema: Markup,
    toInput: (_, number) => ({ markupPercent: number("markupPercent", "percent") ?? 0 }),
    save: null,
    onSaved: ({ markupPercent }) => {
      onClose();
      onAdd(linesFromUsages(usages, markupPercent));
    },
  });
  const lines = linesFromUsages(usages, useTypedNumber(form.at("markupPercent"), "percent"));
  const total = sumOf(lines.map((line) => priceOf(line.quantity, line.unitPrice)));

  return (
    <FormSheet
      form={form}
      onClose={onClose}
      saveLabel={t("inventory.bill.addLines", { count: lines.length })}
      title={t("inventory.bill.title")}
    >
      <NumberField
        field={form.at("markupPercent")}
        hint={t("inventory.bill.markupHint", { cost: format.money(sumUsageCosts(usages)) })}
        kind="percent"
        label={t("inventory.bill.markup")}
        placeholder="0"
      />
      <Rows>
        {lines.map((line, index) => (
          <PricedRow amount={line} each={line.unitPrice} key={index} title={line.description} />
        ))}
        <Row
          end={<Amount testID="figure-markedUp" value={total} variant="strong" />}
          title={t("common.total")}
          variant="record"
        />
      </Rows>
    </FormSheet>
  );
}

/** Turns the job's usages into invoice lines, at their cost plus a markup. */
export function MaterialsUsedButton({
  jobId,
  onAdd,
}: AddProps & { readonly jobId: JobId }): ReactNode {
  const { t } = useLocalizer();
  const { data: usages = [], current } = useQuery(jobUsages, { jobId });
  const [open, setOpen] = useState(false);
  if (!current || usages.length === 0) return null;
  return (
    <>
      <Button
        icon="stock"
        label={t("inventory.bill.title")}
        onPress={() => setOpen(true)}
        testID="action-addMaterialsUsed"
      />
      {open ? <MarkupSheet onAdd={onAdd} onClose={() => setOpen(false)} usages={usages} /> : null}
    </>
  );
}
