import type { ClientInput } from "@panetally/contracts/clients/inputs";
import type { NewMaterial } from "@panetally/contracts/stock/inputs";
import type { Localizer } from "@panetally/i18n/localizer";
import type { PlannedRow } from "@panetally/services/imports/plan-import";
import type { ImportPreview } from "@panetally/services/imports/preview-import";
import { describeRowProblem, shortenText } from "@panetally/services/imports/row-problems";
import { collapseSpaces } from "@panetally/services/imports/table";
import type { ReactNode } from "react";

import { Section } from "@/components/ui/card";
import { GrowingRows } from "@/components/ui/growing-rows";
import { dotted, Row } from "@/components/ui/row";
import { useLocalizer } from "@/hooks/use-localizer";

const INITIAL_RECORD_COUNT = 5;
const INITIAL_FAILED_COUNT = 10;

type PlanRow = PlannedRow<ClientInput | NewMaterial>;

function describeInput(
  input: PlanRow["input"],
  { t, format }: Localizer,
): ReadonlyArray<string | null> {
  if (!("unit" in input))
    return [dotted(input.phone, input.email), input.address && collapseSpaces(input.address)];
  return [
    t("inventory.quantityAtCost", {
      quantity: format.quantityOf(input.quantity, input.unit),
      cost: format.money(input.unitCost),
    }),
  ];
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
