// Native modules are replaced at their own borders, so the app's adapters run.
process.env.EXPO_PUBLIC_CATALOG_URL = "https://catalog.stand-in.invalid/v1";

jest.mock("expo/fetch", () => require("./native").expoFetch);
jest.mock("expo-secure-store", () => require("./native").secureStore);
jest.mock("expo-file-system", () => require("./native").fileSystem);
jest.mock("expo-crypto", () => require("./native").crypto);
jest.mock("expo-network", () => require("./native").network);
jest.mock(
  "@react-native-async-storage/async-storage",
  () => require("./native").asyncStorage,
);
jest.mock("react-native-webview", () => require("./native").webView);
jest.mock(
  "@preeternal/react-native-cookie-manager",
  () => require("./native").cookieManager,
);
jest.mock("expo-video", () => require("./native").video);

jest.mock("expo-web-browser", () => ({
  openBrowserAsync: jest.fn(async () => ({ type: "cancel" })),
}));
jest.mock("expo-clipboard", () => ({
  getStringAsync: jest.fn(async () => ""),
}));

// With no sizes, a list renders every one of its rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
    ),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(60),
  };
});

require("./setup-alerts");
require("./setup-glance");
require("./setup-story");
