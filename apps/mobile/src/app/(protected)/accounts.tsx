export { default } from "@/components/accounts/AccountsScreen";
