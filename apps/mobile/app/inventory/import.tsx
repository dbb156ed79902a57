export { MaterialImportScreen as default } from "@/features/imports/import-screen";
