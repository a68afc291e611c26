export { default } from "@/components/market/MarketScreen";
