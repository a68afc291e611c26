export { default } from "@/components/missions/MissionsScreen";
