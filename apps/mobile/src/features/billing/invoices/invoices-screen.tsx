import { monthOf } from "@panetally/contracts/days";
import {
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
import { INVOICE_VIEWS } from "@/features/billing/invoices/invoice-views";
import { useOverdueCheck } from "@/features/billing/invoices/use-overdue-check";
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
  const filter: InvoiceFilter = view === "paidThisMonth" ? { paidMonth: month } : { status: view };

  useOverdueCheck();
  const { paidMonth } = filter;
  const name = paidMonth ? "revenueThisMonth" : "owed";
  const total = useQuery(invoicesTotal, paidMonth ? { paidMonth } : { status: "unpaid" }).data;
  const queryResult = usePagedQuery(invoiceList, filter, { searchStore });
  const showAll = (): void => {
    searchStore.set("");
    setView(null);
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
            <Tiles tiles={[{ name, label: t(`dashboard.${name}`), value: format.money(total) }]} />
          )}
          <SearchField label={t("billing.invoices.search")} store={searchStore} />
          <Inline>
            <FilterChip
              choices={INVOICE_VIEWS.map((value) => ({
                value,
                label:
                  value === "paidThisMonth"
                    ? t("dashboard.revenueThisMonth")
                    : t(`billing.invoices.statuses.${value}`),
              }))}
              label={t("jobs.status")}
              onChange={setView}
              testID="filter-status"
              value={view}
            />
          </Inline>
        </>
      }
      onShowAll={queryResult.loadedSearch === "" && view === null ? undefined : showAll}
      queryResult={queryResult}
      renderRow={(invoice) => <InvoiceListRow invoice={invoice} />}
      title={t("common.more.invoices")}
    />
  );
}
