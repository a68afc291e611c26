export { default } from "@companion/eslint-config";
