export { EditJobScreen as default } from "@/features/jobs/job-form-screens";
