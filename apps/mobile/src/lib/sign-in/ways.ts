import { Platform, TurboModuleRegistry } from "react-native";

export type SignInWay = "web-view" | "browser";

/** A browser cannot call Riot, and Expo Go lacks the cookie module. */
export function signInWays(): SignInWay[] {
  if (Platform.OS === "web") return [];
  return TurboModuleRegistry.get("CookieManager")
    ? ["web-view", "browser"]
    : ["browser"];
}
