export { RecoveryScreen as default } from "@/features/backup/recovery-screen";
