export { TabBar as default } from "@/features/shell/tab-bar";
