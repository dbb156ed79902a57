import type { DashboardFigures } from "@panetally/persistence/queries/dashboard";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Rows, Section } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Figure } from "@/components/ui/text";
import { openInvoices } from "@/features/billing/invoices/invoice-views";
import { openLowStock } from "@/features/inventory/material-filter";
import { openJobs } from "@/features/jobs/job-filter";
import { useLocalizer } from "@/hooks/use-localizer";

const FOLLOW_UPS = [
  {
    name: "overdueCount",
    label: "dashboard.overdue",
    icon: "invoice",
    tone: "danger",
    open: () => openInvoices("overdue"),
  },
  {
    name: "lowStockCount",
    label: "dashboard.lowStock",
    icon: "stock",
    tone: "warning",
    open: () => openLowStock(),
  },
  {
    name: "lateCount",
    label: "jobs.late",
    icon: "clock",
    tone: "danger",
    open: () => openJobs({ followUp: "late" }),
  },
  {
    name: "lateOrderCount",
    label: "orders.late",
    icon: "order",
    tone: "warning",
    open: () => router.navigate("/more/orders?filter=late"),
  },
  {
    name: "unansweredCount",
    label: "dashboard.unanswered",
    icon: "quote",
    tone: "info",
    open: () => openJobs({ stage: "quoteSent" }),
  },
  {
    name: "unscheduledCount",
    label: "jobs.unscheduled",
    icon: "calendar",
    tone: "info",
    open: () => openJobs({ followUp: "unscheduled" }),
  },
  {
    name: "notInvoicedCount",
    label: "jobs.notInvoiced",
    icon: "job",
    tone: "info",
    open: () => openJobs({ followUp: "notInvoiced" }),
  },
  {
    name: "draftCount",
    label: "dashboard.drafts",
    icon: "edit",
    tone: "info",
    open: () => openInvoices("draft"),
  },
  {
    name: "refundCount",
    label: "payments.toRefund",
    icon: "undo",
    tone: "warning",
    open: () => openInvoices("toRefund"),
  },
] as const;

const ALWAYS_SHOWN: ReadonlyArray<string> = ["overdueCount", "lowStockCount"];

export function FollowUps({ figures }: { readonly figures: DashboardFigures }): ReactNode {
  const { t, format } = useLocalizer();
  return (
    <Section title={t("dashboard.attention")}>
      <Rows>
        {FOLLOW_UPS.filter(({ name }) => ALWAYS_SHOWN.includes(name) || figures[name] > 0).map(
          ({ name, label, icon, tone, open }) => (
            <Row
              end={
                <Figure
                  testID={`figure-${name}`}
                  tone={figures[name] > 0 ? tone : "neutral"}
                  variant="strong"
                >
                  {format.count(figures[name])}
                </Figure>
              }
              icon={icon}
              key={name}
              onPress={open}
              title={t(label)}
            />
          ),
        )}
      </Rows>
    </Section>
  );
}
