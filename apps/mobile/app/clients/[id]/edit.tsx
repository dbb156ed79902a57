export { EditClientScreen as default } from "@/features/clients/edit-client-screen";
