import { Platform } from "react-native";

import { newPhone, wait } from "@test/app";
import { linkGlanceModules } from "@test/setup-glance";
import { fireEvent, render, screen } from "@testing-library/react-native";

import { liveActivityRecord } from "@companion/sync/glance/records";
import { RuntimeContext } from "@/lib/runtime/use-runtime";

import LiveActivitySetting from "./LiveActivitySetting";

async function show() {
  const { sync } = await newPhone();
  render(
    <RuntimeContext value={{ sync, demo: null }}>
      <LiveActivitySetting />
    </RuntimeContext>,
  );
  await wait();
  return sync;
}

if (Platform.OS === "ios") {
  test("the switch is on at first, and a tap saves it as off", async () => {
    linkGlanceModules();
    const sync = await show();
    expect(screen.getByText(/last 8 hours/)).toBeTruthy();
    fireEvent.press(screen.getByRole("switch", { checked: true }));
    await wait();
    expect(screen.getByRole("switch", { checked: false })).toBeTruthy();
    expect(await sync.records.read(liveActivityRecord)).toBe(false);
  });

  test("a build without widgets says what the live activity needs", async () => {
    await show();
    expect(screen.getByText(/needs the app's own iPhone build/)).toBeTruthy();
  });
} else {
  test("Android has no live activity to switch", async () => {
    await show();
    expect(screen.queryByRole("switch")).toBeNull();
  });
}
