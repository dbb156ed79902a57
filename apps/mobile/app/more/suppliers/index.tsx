export { SuppliersScreen as default } from "@/features/orders/suppliers-screen";
