export { EditProductScreen as default } from "@/features/products/product-screens";
