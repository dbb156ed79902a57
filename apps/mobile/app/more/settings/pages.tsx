export { PageOptionsScreen as default } from "@/features/settings/page-options-screen";
