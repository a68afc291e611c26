export { default } from "@/components/streak/StreakScreen";
