import { Platform } from "react-native";

import { usedPhone } from "@test/app";

import { refreshStore } from "@companion/sync/store/refresh-store";
import { openRealSync } from "@/lib/runtime/runtime";

test("requests use no cookie jar, and on Android no HTTP cache", async () => {
  const { phone, accountId } = await usedPhone();
  const sent = jest.spyOn(phone.standIn, "fetch");
  await refreshStore(await openRealSync(), accountId, { force: true });
  expect(sent).toHaveBeenCalled();
  for (const [, { credentials, headers }] of sent.mock.calls) {
    expect(credentials).toBe("omit");
    expect(headers["Cache-Control"]).toBe(
      Platform.OS === "android" ? "no-store" : undefined,
    );
  }
});
