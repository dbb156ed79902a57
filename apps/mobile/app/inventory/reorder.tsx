export { ReorderScreen as default } from "@/features/inventory/reorder-screen";
