export { InvoicesScreen as default } from "@/features/billing/invoices/invoices-screen";
