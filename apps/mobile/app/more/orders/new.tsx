export { NewOrderScreen as default } from "@/features/orders/editor/order-editor-screens";
