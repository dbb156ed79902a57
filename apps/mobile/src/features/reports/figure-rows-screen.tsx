import type { ExpenseCategory } from "@panetally/contracts/expenses/records";
import { FigureRefJson, type FigureRef } from "@panetally/contracts/reports/inputs";
import { check } from "@panetally/contracts/validation";
import type { Localizer } from "@panetally/i18n/localizer";
import { describePeriod } from "@panetally/i18n/period-text";
import { describeTaxPart } from "@panetally/i18n/tax-text";
import type { Translate } from "@panetally/i18n/translator";
import { categoryList } from "@panetally/persistence/queries/expenses";
import {
  figureRows,
  figureTotal,
  type FigureRow,
} from "@panetally/persistence/queries/figure-rows";
import { formatCategoryName } from "@panetally/services/expenses/category-names";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Column } from "@/components/ui/layout";
import { LedgerRow } from "@/components/ui/ledger-row";
import { NotFound } from "@/components/ui/not-found";
import { PagedList } from "@/components/ui/paged-list";
import { dotted } from "@/components/ui/row";
import { Header } from "@/components/ui/screen";
import { Amount, Text } from "@/components/ui/text";
import { Tiles } from "@/components/ui/tile";
import { describeDebtAge } from "@/features/reports/debt-age-text";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useQuery } from "@/hooks/use-query";
import { useToday } from "@/hooks/use-today";
import { goBack } from "@/lib/go-back";
import { GUTTER } from "@/theme/tokens";

function getOwnerRoute({ kind, ownerId }: FigureRow) {
  if (kind === "expense") return `/more/expenses/${ownerId}` as const;
  if (kind === "quote") return `/jobs/${ownerId}/quote` as const;
  return kind === "job" ? (`/jobs/${ownerId}` as const) : (`/more/invoices/${ownerId}` as const);
}

function describeKind({ kind }: FigureRow, t: Translate): string | null {
  if (kind === "payment" || kind === "refund") return t(`payments.kinds.${kind}`);
  return kind === "creditNote" ? t("document.creditNote") : null;
}

function FigureListRow({
  row,
  hasAmount,
}: {
  readonly row: FigureRow;
  readonly hasAmount: boolean;
}): ReactNode {
  const { t, format } = useLocalizer();
  const { kind, title, party, note, amount } = row;
  const date = format.day(row.day);
  return (
    <LedgerRow
      detail={
        kind === "debt" ? t("billing.invoices.dueOn", { date }) : dotted(date, describeKind(row, t))
      }
      detailEnd={null}
      onPress={() => router.navigate(getOwnerRoute(row))}
      testID="row"
      title={kind === "expense" ? formatCategoryName(title, t) : title}
      titleEnd={hasAmount ? <Amount value={amount} /> : null}
    >
      {party || note ? (
        <Text numberOfLines={3} tone="neutral" variant="small">
          {dotted(party, note)}
        </Text>
      ) : null}
    </LedgerRow>
  );
}

/** What narrows the figure, such as its category or its rate. */
function describeSubject(
  { categoryId, rate, age, status, type }: FigureRef,
  categories: ReadonlyArray<ExpenseCategory>,
  localizer: Localizer,
): string | null {
  const { t } = localizer;
  const category = categories.find(({ id }) => id === categoryId);
  if (category) return formatCategoryName(category.name, t);
  if (rate) return describeTaxPart(rate, null, localizer);
  if (age) return describeDebtAge(age, localizer);
  if (status) return t(`reports.quoteResults.${status}`);
  return type ? t(`jobs.types.${type}`) : null;
}

function FigureRowsPage({ figureRef }: { readonly figureRef: FigureRef }): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { figure } = figureRef;
  const filter = { ...figureRef, today: useToday() };
  const total = useQuery(figureTotal, filter).data;
  const categories = useQuery(categoryList, null).data ?? [];
  const queryResult = usePagedQuery(figureRows, filter);
  const hasAmount = figure !== "jobs";

  return (
    <>
      <Header title={t("common.more.reports")} />
      <PagedList
        empty={{
          icon: "report",
          title: t("reports.noRows"),
          action: { label: t("common.goBack"), onPress: () => goBack("/more/reports") },
        }}
        header={
          <Column style={styles.header}>
            {figure === "owed" ? null : (
              <Text tone="neutral" variant="label">
                {describePeriod(figureRef, localizer)}
              </Text>
            )}
            {total === undefined ? null : (
              <Tiles
                tiles={[
                  {
                    name: "total",
                    label: dotted(
                      t(`reports.figures.${figure}`),
                      describeSubject(figureRef, categories, localizer),
                      figureRef.clientId && queryResult.data?.[0]?.party,
                    ),
                    value: hasAmount ? format.money(total) : format.count(total),
                  },
                ]}
              />
            )}
          </Column>
        }
        queryResult={queryResult}
        renderRow={(row) => <FigureListRow hasAmount={hasAmount} row={row} />}
      />
    </>
  );
}

/** The records behind one figure of a report. */
export function FigureRowsScreen(): ReactNode {
  const figureRef = check(FigureRefJson, useLocalSearchParams<{ figure?: string }>().figure);
  return figureRef.ok ? (
    <FigureRowsPage figureRef={figureRef.value} />
  ) : (
    <NotFound backTo="/more/reports" />
  );
}

const styles = StyleSheet.create({ header: { padding: GUTTER } });
