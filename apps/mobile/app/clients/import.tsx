export { ClientImportScreen as default } from "@/features/imports/import-screen";
