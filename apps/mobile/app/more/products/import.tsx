export { ProductImportScreen as default } from "@/features/imports/import-screen";
