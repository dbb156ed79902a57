import { addDays, type Day } from "@panetally/contracts/days";
import { JOB_STATUSES } from "@panetally/contracts/jobs/status";
import type { Agenda } from "@panetally/persistence/queries/agenda";
import { dashboard, type DashboardFigures } from "@panetally/persistence/queries/dashboard";
import type { ReactNode } from "react";

import { Rows, Section } from "@/components/ui/card";
import { Counts } from "@/components/ui/counts";
import { Column } from "@/components/ui/layout";
import { Loaded } from "@/components/ui/loaded";
import { dotted } from "@/components/ui/row";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { Tiles } from "@/components/ui/tile";
import { BackupReminder } from "@/features/backup/backup-reminder";
import { DamageBanner, PendingPartsBanner } from "@/features/backup/storage-banners";
import { openInvoices } from "@/features/billing/invoices/invoice-views";
import { LowStockBanner } from "@/features/inventory/low-stock-banner";
import { openJobs } from "@/features/jobs/job-filter";
import { CountryRow } from "@/features/settings/country/country-row";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useSettings } from "@/hooks/use-settings";
import { useToday } from "@/hooks/use-today";

import { AgendaSection, NothingToday } from "./agenda-section";
import { FirstRun } from "./first-run";
import { FollowUps } from "./follow-ups";
import { UnfinishedDraftBanners } from "./unfinished-drafts";

// With more rows above it, the money would be off a 390 × 844 screen.
const ROWS_ABOVE_MONEY = 6;

function MoneyTiles({ figures }: { readonly figures: DashboardFigures }): ReactNode {
  const { t, format } = useLocalizer();
  return (
    <Tiles
      tiles={[
        {
          name: "revenueThisMonth",
          label: t("dashboard.revenueThisMonth"),
          value: format.money(figures.revenueThisMonth),
          onPress: () => openInvoices("paidThisMonth"),
        },
        {
          name: "owed",
          label: t("dashboard.owed"),
          value: format.money(figures.owed),
          onPress: () => openInvoices("unpaid"),
        },
      ]}
    />
  );
}

function JobCounts({ figures }: { readonly figures: DashboardFigures }): ReactNode {
  const { t, format } = useLocalizer();
  return (
    <Section title={t("common.tabs.jobs")}>
      <Counts
        counts={JOB_STATUSES.map((status) => ({
          name: status,
          label: t(`jobs.statuses.${status}`),
          value: format.count(figures.jobCounts[status]),
          onPress: () => openJobs({ status }),
        }))}
      />
    </Section>
  );
}

function TodaySection({
  items,
  today,
}: {
  readonly items: Agenda["today"];
  readonly today: Day;
}): ReactNode {
  const { t, format } = useLocalizer();
  if (items.length === 0) return <NothingToday />;
  return (
    <AgendaSection
      day={today}
      end={
        <Text testID="figure-todayCount" tone="neutral" variant="small">
          {t("dashboard.jobCount", { count: items.length })}
        </Text>
      }
      items={items.slice(0, ROWS_ABOVE_MONEY)}
      rowTestId="today-row"
      title={dotted(t("dashboard.today"), format.weekday(today))}
    />
  );
}

export function DashboardScreen(): ReactNode {
  const { t } = useLocalizer();
  const today = useToday();
  const queryResult = useQuery(dashboard, { today });
  const isCountryAssumed = useSettings().countryStatus === "assumed";

  return (
    <Screen title={t("common.tabs.dashboard")}>
      <Loaded queryResult={queryResult}>
        {({ figures, agenda }) => (
          <>
            {figures.hasData ? null : <FirstRun />}
            <Column>
              <DamageBanner />
              <UnfinishedDraftBanners />
              {figures.hasData ? <TodaySection items={agenda.today} today={today} /> : null}
              <MoneyTiles figures={figures} />
              <LowStockBanner count={figures.lowStockCount} />
              <BackupReminder />
              <PendingPartsBanner />
              {figures.hasData && isCountryAssumed ? (
                <Rows>
                  <CountryRow />
                </Rows>
              ) : null}
            </Column>
            <AgendaSection
              day={today}
              items={agenda.today.slice(ROWS_ABOVE_MONEY)}
              rowTestId="today-row"
              title={t("dashboard.alsoToday")}
            />
            <AgendaSection
              day={addDays(today, 1)}
              items={agenda.tomorrow}
              rowTestId="tomorrow-row"
              title={t("dashboard.tomorrow")}
            />
            <JobCounts figures={figures} />
            <FollowUps figures={figures} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
