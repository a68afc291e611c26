export { default } from "@/components/year/YearScreen";
