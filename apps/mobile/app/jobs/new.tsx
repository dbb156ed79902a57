export { NewJobScreen as default } from "@/features/jobs/job-form-screens";
