export { EditExpenseScreen as default } from "@/features/expenses/expense-form-screens";
