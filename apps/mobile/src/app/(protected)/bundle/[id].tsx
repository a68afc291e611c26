export { default } from "@/components/bundle/BundleScreen";
