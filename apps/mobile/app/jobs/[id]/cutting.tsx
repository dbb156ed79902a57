export { JobCuttingScreen as default } from "@/features/cutting/job-cutting-screen";
