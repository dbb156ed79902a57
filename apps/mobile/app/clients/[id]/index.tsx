export { ClientScreen as default } from "@/features/clients/client-screen";
