export { default } from "@/components/match/MatchScreen";
