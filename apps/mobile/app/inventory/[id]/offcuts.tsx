export { OffcutsScreen as default } from "@/features/offcuts/offcuts-screen";
