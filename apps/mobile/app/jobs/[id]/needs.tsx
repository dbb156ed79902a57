export { NeedsScreen as default } from "@/features/needs/needs-screen";
