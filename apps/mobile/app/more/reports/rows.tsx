export { FigureRowsScreen as default } from "@/features/reports/figure-rows-screen";
