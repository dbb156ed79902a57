import type { ClientInput } from "@panetally/contracts/clients/inputs";
import type { NewMaterial } from "@panetally/contracts/stock/inputs";
import type { Localizer } from "@panetally/i18n/localizer";
import { describePrice, describePriceChange } from "@panetally/i18n/product-text";
import type { ImportedProduct, ProductUpdate } from "@panetally/services/imports/plan-products";
import type { PlannedRow } from "@panetally/services/imports/planned-rows";
import type { ImportPreview } from "@panetally/services/imports/preview-import";
import { describeRowProblem, shortenText } from "@panetally/services/imports/row-problems";
import { collapseSpaces } from "@panetally/services/imports/table";
import type { ReactNode } from "react";

import { Section } from "@/components/ui/card";
import { GrowingRows } from "@/components/ui/growing-rows";
import { dotted, Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";

const INITIAL_RECORD_COUNT = 5;
const INITIAL_FAILED_COUNT = 10;

type PlanRow = PlannedRow<ClientInput | NewMaterial | ImportedProduct>;

function describeInput(
  input: PlanRow["input"],
  localizer: Localizer,
): ReadonlyArray<string | null> {
  const { t, format } = localizer;
  if ("unitPrice" in input)
    return [
      dotted(describePrice(input, localizer), input.code),
      input.unitCost === null
        ? null
        : t("common.labelled", { label: t("products.cost"), value: format.money(input.unitCost) }),
    ];
  if (!("unit" in input))
    return [dotted(input.phone, input.email), input.address && collapseSpaces(input.address)];
  return [
    t("inventory.quantityAtCost", {
      quantity: format.quantityOf(input.quantity, input.unit),
      cost: format.money(input.unitCost),
    }),
  ];
}

function describeUpdate(
  { input, previous }: ProductUpdate,
  localizer: Localizer,
): ReadonlyArray<string | false> {
  const { t } = localizer;
  const describeChange = (label: string, before: number | null, after: number | null) =>
    after !== null &&
    after !== before &&
    t("common.labelled", { label, value: describePriceChange(before, after, localizer) });
  return [
    describeChange(t("products.sellingPrice"), previous.unitPrice, input.unitPrice),
    describeChange(t("products.cost"), previous.unitCost, input.unitCost),
  ];
}

function UpdatedProducts({
  updates,
}: {
  readonly updates: ReadonlyArray<ProductUpdate>;
}): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  return (
    <Section title={t("products.import.updated")}>
      <GrowingRows
        initialCount={INITIAL_RECORD_COUNT}
        items={updates}
        renderRow={(update) => (
          <Row
            details={describeUpdate(update, localizer)}
            key={update.number}
            testID="import-updated"
            title={update.input.name}
            variant="record"
          />
        )}
      />
      {updates.some(({ input, previous }) => input.unitPrice !== previous.unitPrice) ? (
        <Text tone="neutral" variant="caption">
          {t("products.import.supplierHint", { cost: t("products.cost") })}
        </Text>
      ) : null}
    </Section>
  );
}

/** Every row of the file, under what becomes of it. */
export function PlanSections({ table, plan }: ImportPreview): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const formatRowNumber = (number: number): string =>
    t(table.source === "contacts" ? "import.contact" : "import.row", {
      number: format.count(number),
    });

  return (
    <>
      {plan.failed.length > 0 ? (
        <Section title={t("import.failed")}>
          <GrowingRows
            initialCount={INITIAL_FAILED_COUNT}
            items={plan.failed}
            renderRow={({ number, name, problem }) => (
              <Row
                details={[describeRowProblem(plan.kind, problem, localizer)]}
                icon="alert"
                key={number}
                testID="import-failed"
                title={dotted(formatRowNumber(number), shortenText(name))}
              />
            )}
          />
        </Section>
      ) : null}
      {plan.kind === "product" && plan.updated.length > 0 ? (
        <UpdatedProducts updates={plan.updated} />
      ) : null}
      {(["added", "duplicates"] as const).map((outcome) =>
        plan[outcome].length === 0 ? null : (
          <Section key={outcome} title={t(`import.${outcome}`)}>
            <GrowingRows<PlanRow>
              initialCount={INITIAL_RECORD_COUNT}
              items={plan[outcome]}
              renderRow={({ number, input }) => (
                <Row
                  details={describeInput(input, localizer)}
                  key={number}
                  testID={`import-${outcome}`}
                  title={dotted(outcome === "duplicates" && formatRowNumber(number), input.name)}
                  variant="record"
                />
              )}
            />
          </Section>
        ),
      )}
    </>
  );
}
