export { NewMaterialScreen as default } from "@/features/inventory/new-material-screen";
