export { ClientsScreen as default } from "@/features/clients/clients-screen";
