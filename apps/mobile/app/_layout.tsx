export { AppRoot as default } from "@/features/shell/app-root";
