export { default } from "@/components/alerts/AlertsScreen";
