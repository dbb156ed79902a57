export { NewExpenseScreen as default } from "@/features/expenses/expense-form-screens";
