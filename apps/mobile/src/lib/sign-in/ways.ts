import { Platform, TurboModuleRegistry } from "react-native";

import { useRuntime } from "@/lib/runtime/use-runtime";

export type SignInWay = "web-view" | "browser";

/** Neither a browser nor the demo can call Riot, and Expo Go lacks the cookie module. */
export function useSignInWays(): SignInWay[] {
  if (useRuntime().demo || Platform.OS === "web") return [];
  return TurboModuleRegistry.get("CookieManager")
    ? ["web-view", "browser"]
    : ["browser"];
}
