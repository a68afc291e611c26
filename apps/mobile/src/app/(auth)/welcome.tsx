export { default } from "@/components/sign-in/WelcomeScreen";
