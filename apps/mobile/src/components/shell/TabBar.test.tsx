import { Platform } from "react-native";

import { launchApp, usedPhone, wait } from "@test/app";
import { router } from "expo-router";
import { act } from "expo-router/testing-library";

import { IconSet } from "@/lib/icons/icon-set";

import { TABS } from "./tabs";

test("the five tabs' icons are drawn once on Android, and never on iOS", async () => {
  const draw = jest
    .spyOn(IconSet, "getImageSource")
    .mockResolvedValue({ uri: "file:///cache/icon.png" });
  await usedPhone();
  await launchApp();
  for (const { href } of TABS) {
    act(() => router.navigate(href));
    await wait();
  }
  // Android's tab bar throws at a sixth.
  expect(TABS).toHaveLength(5);
  expect(draw).toHaveBeenCalledTimes(Platform.OS === "android" ? 5 : 0);
});
