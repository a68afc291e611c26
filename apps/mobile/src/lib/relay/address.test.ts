import { relayAddress } from "./address";

jest.mock("expo-constants", () => ({
  expoConfig: { hostUri: "192.168.1.5:8081" },
}));

test.each([
  ["http://localhost:3000", "http://192.168.1.5:3000"],
  ["https://localhost.example.com", "https://localhost.example.com"],
  [" ", null],
])("in development a phone reads the address %j as %j", (setting, address) => {
  process.env.EXPO_PUBLIC_RELAY_URL = setting;
  expect(relayAddress()).toBe(address);
});
