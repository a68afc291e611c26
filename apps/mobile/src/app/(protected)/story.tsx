export { default } from "@/components/story/StoryScreen";
