export { ClientForm as default } from "@/features/clients/client-form";
