export { default } from "@/components/skin/SkinScreen";
