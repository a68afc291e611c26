export { default } from "@/components/accessories/AccessoriesScreen";
