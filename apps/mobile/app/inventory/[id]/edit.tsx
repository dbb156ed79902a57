export { EditMaterialScreen as default } from "@/features/inventory/edit-material-screen";
