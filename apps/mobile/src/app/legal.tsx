export { default } from "@/components/legal/LegalScreen";
