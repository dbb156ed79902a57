export { MaterialScreen as default } from "@/features/inventory/material-screen";
