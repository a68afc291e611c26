import Constants from "expo-constants";

/** Null when the app was built with no relay. */
export function relayAddress(): string | null {
  const address = process.env.EXPO_PUBLIC_RELAY_URL?.trim();
  if (!address) return null;
  // To a phone in development, "localhost" is the computer that serves the app.
  const computer = Constants.expoConfig?.hostUri?.replace(/:\d+$/, "");
  return __DEV__ && computer
    ? address.replace(/\/\/localhost(?=[:/]|$)/, `//${computer}`)
    : address;
}
