export { QuotesScreen as default } from "@/features/billing/quotes/quotes-screen";
