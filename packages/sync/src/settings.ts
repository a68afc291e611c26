import { DEFAULT_SETTINGS, SettingsSchema } from "@companion/core/settings";

import { appRecord } from "./records/record";

export const settingsRecord = appRecord("settings", {
  version: 1,
  schema: SettingsSchema,
  empty: DEFAULT_SETTINGS,
});
