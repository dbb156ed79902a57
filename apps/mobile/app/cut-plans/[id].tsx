export { CutPlanScreen as default } from "@/features/cutting/cut-plan-screen";
