export { InvoiceScreen as default } from "@/features/billing/invoices/invoice-screen";
