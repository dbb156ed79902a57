import { JOB_STATUSES } from "@panetally/contracts/jobs/status";
import { dashboardFigures } from "@panetally/persistence/queries/dashboard";
import { upcomingJobs } from "@panetally/persistence/queries/jobs";
import type { ReactNode } from "react";

import { Rows, Section } from "@/components/ui/card";
import { Column } from "@/components/ui/layout";
import { Loaded } from "@/components/ui/loaded";
import { Row } from "@/components/ui/row";
import { Screen } from "@/components/ui/screen";
import { Tiles } from "@/components/ui/tile";
import { BackupReminder } from "@/features/backup/backup-reminder";
import { DamageBanner, PendingPartsBanner } from "@/features/backup/storage-banners";
import { openInvoices } from "@/features/billing/invoices/invoice-views";
import { FirstRun } from "@/features/dashboard/first-run";
import { FollowUps } from "@/features/dashboard/follow-ups";
import { UnfinishedDraftBanners } from "@/features/dashboard/unfinished-drafts";
import { LowStockBanner } from "@/features/inventory/low-stock-banner";
import { openJobs } from "@/features/jobs/job-filter";
import { JobListRow } from "@/features/jobs/job-row";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useToday } from "@/hooks/use-today";

export function DashboardScreen(): ReactNode {
  const { t, format } = useLocalizer();
  const today = useToday();
  const queryResult = useQuery(dashboardFigures, { today });
  const upcoming = useQuery(upcomingJobs, { today });
  return (
    <Screen title={t("common.tabs.dashboard")}>
      <Loaded queryResult={queryResult}>
        {(figures) => (
          <>
            {figures.hasData ? null : <FirstRun />}
            <Column>
              <DamageBanner />
              <UnfinishedDraftBanners />
              <LowStockBanner count={figures.lowStockCount} />
              <BackupReminder />
              <PendingPartsBanner />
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
            </Column>
            <Section title={t("common.tabs.jobs")}>
              <Tiles
                tiles={JOB_STATUSES.map((status) => ({
                  name: status,
                  label: t(`jobs.statuses.${status}`),
                  value: format.count(figures.jobCounts[status]),
                  onPress: () => openJobs({ status }),
                }))}
              />
            </Section>
            <FollowUps figures={figures} />
            <Section title={t("dashboard.upcoming")}>
              <Loaded queryResult={upcoming}>
                {(jobs) => (
                  <Rows>
                    {jobs.map((job) => (
                      <JobListRow job={job} key={job.id} />
                    ))}
                    {jobs.length === 0 ? (
                      <Row
                        details={[t("dashboard.nothingScheduledHint")]}
                        icon="calendar"
                        title={t("dashboard.nothingScheduled")}
                      />
                    ) : null}
                  </Rows>
                )}
              </Loaded>
            </Section>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
