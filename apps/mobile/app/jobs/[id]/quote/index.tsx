export { QuoteScreen as default } from "@/features/billing/quotes/quote-screen";
