export { BusinessScreen as default } from "@/features/settings/business-screen";
