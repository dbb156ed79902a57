export { ClientForm as default } from "@/features/client-form/client-form";
