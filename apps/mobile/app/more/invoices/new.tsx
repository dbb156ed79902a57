export { NewInvoiceScreen as default } from "@/features/billing/invoices/invoice-editor-screens";
