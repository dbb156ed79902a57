export { ScreenStack as default } from "@/features/shell/stacks";
