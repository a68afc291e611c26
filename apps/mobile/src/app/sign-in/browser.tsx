export { default } from "@/components/sign-in/BrowserSignInScreen";
