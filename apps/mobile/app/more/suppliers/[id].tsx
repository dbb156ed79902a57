export { SupplierScreen as default } from "@/features/orders/supplier-screen";
