export { QuoteEditorScreen as default } from "@/features/billing/quotes/quote-editor-screen";
