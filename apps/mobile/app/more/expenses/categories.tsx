export { CategoriesScreen as default } from "@/features/expenses/categories-screen";
