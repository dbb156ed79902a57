import { monthOf } from "@panetally/contracts/days";
import type { Period } from "@panetally/contracts/reports/periods";
import {
  invoicedTotal,
  invoiceList,
  invoicesTotal,
  type InvoiceFilter,
} from "@panetally/persistence/queries/invoices";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";

import { FilterChip } from "@/components/ui/chip";
import { Inline } from "@/components/ui/layout";
import { ListScreen } from "@/components/ui/list-screen";
import { SearchField } from "@/components/ui/search-field";
import { Tiles } from "@/components/ui/tile";
import { InvoiceListRow } from "@/features/billing/invoices/invoice-row";
import { INVOICE_VIEWS, type InvoiceView } from "@/features/billing/invoices/invoice-views";
import { useOverdueCheck } from "@/features/billing/invoices/use-overdue-check";
import { PeriodControl } from "@/features/periods/period-control";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useQuery } from "@/hooks/use-query";
import { useLocalStore } from "@/hooks/use-store";
import { useToday } from "@/hooks/use-today";

export function InvoicesScreen(): ReactNode {
  const { t, format } = useLocalizer();
  const month = monthOf(useToday());
  const asked = useLocalSearchParams<{ status?: string }>().status;
  const [view, setView] = useState(INVOICE_VIEWS.find((known) => known === asked) ?? null);
  const searchStore = useLocalStore("");
  const [period, setPeriod] = useState<Period | null>(null);
  const filter: InvoiceFilter =
    view === "paidThisMonth" ? { paidMonth: month } : { status: view, period };

  useOverdueCheck();
  const total = useQuery(filter.period ? invoicedTotal : invoicesTotal, filter).data;
  const getViewLabel = (value: InvoiceView): string => {
    if (value === "paidThisMonth") return t("dashboard.revenueThisMonth");
    return value === "toRefund" ? t("payments.toRefund") : t(`billing.invoices.statuses.${value}`);
  };
  const getTotalHeading = () => {
    if (filter.period)
      return {
        name: "invoiced",
        label: t(view === "draft" ? "common.total" : "jobs.money.invoiced"),
      };
    if (view === "paidThisMonth") return { name: "revenueThisMonth", label: getViewLabel(view) };
    return view === "toRefund"
      ? { name: view, label: getViewLabel(view) }
      : { name: "owed", label: t("dashboard.owed") };
  };
  const queryResult = usePagedQuery(invoiceList, filter, { searchStore });
  const showAll = (): void => {
    searchStore.set("");
    setView(null);
    setPeriod(null);
  };

  return (
    <ListScreen
      add={{
        label: t("billing.invoices.add"),
        onPress: () => router.navigate("/more/invoices/new"),
      }}
      empty={{
        icon: "invoice",
        title: t("billing.invoices.empty"),
        message: t("billing.invoices.emptyHint"),
      }}
      header={
        <>
          {total === undefined ? null : (
            <Tiles tiles={[{ ...getTotalHeading(), value: format.money(total) }]} />
          )}
          <SearchField label={t("billing.invoices.search")} store={searchStore} />
          <Inline>
            <FilterChip
              choices={INVOICE_VIEWS.map((value) => ({
                value,
                label: getViewLabel(value),
              }))}
              label={t("jobs.status")}
              onChange={setView}
              testID="filter-status"
              value={view}
            />
            {view === "paidThisMonth" ? null : (
              <PeriodControl
                onChange={setPeriod}
                onClear={() => setPeriod(null)}
                period={period}
                testID="filter-period"
              />
            )}
          </Inline>
        </>
      }
      onShowAll={
        queryResult.loadedSearch === "" && view === null && period === null ? undefined : showAll
      }
      queryResult={queryResult}
      renderRow={(invoice) => <InvoiceListRow invoice={invoice} />}
      title={t("common.more.invoices")}
    />
  );
}
