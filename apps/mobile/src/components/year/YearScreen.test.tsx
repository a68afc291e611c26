import { launchApp, skipTime, usedPhone, wait } from "@test/app";
import { fireEvent, screen } from "expo-router/testing-library";

import { DAY } from "@companion/core/time";

async function openReview() {
  await launchApp("/year");
  fireEvent(screen.getByTestId("story-room"), "layout", {
    nativeEvent: { layout: { width: 366, height: 640 } },
  });
  await wait();
}

test("a first year's review waits for 1 December, and is still there in January", async () => {
  await usedPhone({ skinCount: 80 });
  await launchApp("/year");
  expect(screen.getByText("Opens on 1 December")).toBeTruthy();

  for (const days of [330, 40]) {
    skipTime(days * DAY);
    await openReview();
    expect(screen.getByText("Store recap")).toBeTruthy();
    expect(screen.getByText(/^2027 in review/)).toBeTruthy();
  }
});

test("a card with nothing to show says so, and cannot be shared", async () => {
  const { phone } = await usedPhone({ skinCount: 80 });
  phone.standIn.setFault("offline", true);
  skipTime(330 * DAY);
  await openReview();
  const share = () => screen.getByRole("button", { name: "Share image" });
  expect(share()).toBeEnabled();
  fireEvent.press(screen.getByRole("button", { name: "Next card" }));
  await wait();
  expect(
    screen.getByText("No ranked match was saved in 2027.", {
      includeHiddenElements: true,
    }),
  ).toBeTruthy();
  expect(share()).toBeDisabled();
});
