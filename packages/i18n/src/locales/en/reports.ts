export const reports = {
  year: "Year",
  revenue: "Revenue",
  yearTotal: "Total for the year",
  byMonth: "Revenue by month",
  previousMonth: "Previous month",
  nextMonth: "Next month",
  jobsByType: "Jobs by type",
  topClients: "Top clients",
  empty: "No paid invoices in this period",
  emptyHint: "An invoice counts here in the month it is paid.",
  toInvoices: "Go to Invoices",
} as const;
