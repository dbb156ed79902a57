export { OrderScreen as default } from "@/features/order-detail/order-screen";
