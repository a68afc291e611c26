export { default } from "@/components/sign-in/WebViewSignInScreen";
