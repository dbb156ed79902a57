export { OrdersScreen as default } from "@/features/orders/orders-screen";
