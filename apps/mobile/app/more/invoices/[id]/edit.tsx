export { EditInvoiceScreen as default } from "@/features/billing/invoices/invoice-editor-screens";
