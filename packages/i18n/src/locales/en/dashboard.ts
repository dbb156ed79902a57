export const dashboard = {
  welcome: "Welcome to Panetally",
  welcomeHint: "Add your first client or job. Everything stays on this device.",
  revenueThisMonth: "Paid this month",
  owed: "Owed to you",
  attention: "To follow up",
  overdue: "Overdue invoices",
  lowStock: "Low stock",
  upcoming: "Coming up",
  nothingScheduled: "Nothing scheduled",
  nothingScheduledHint: "Open jobs with a date show here.",
} as const;
