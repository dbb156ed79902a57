export { NewProductScreen as default } from "@/features/products/product-screens";
