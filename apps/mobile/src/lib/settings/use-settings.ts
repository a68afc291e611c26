import { DEFAULT_SETTINGS, type Settings } from "@companion/core/settings";
import { settingsRecord } from "@companion/sync/settings";
import { showFailure } from "@/lib/messages/messages";
import { useRecord } from "@/lib/records/use-record";
import { useSync } from "@/lib/runtime/use-runtime";

export function useSettings(): [
  Settings,
  (changes: Partial<Settings>) => void,
] {
  const { records } = useSync();
  const change = (changes: Partial<Settings>): void => {
    records
      .update(settingsRecord, (saved) => ({ ...saved, ...changes }))
      .catch(showFailure);
  };
  return [useRecord(settingsRecord) ?? DEFAULT_SETTINGS, change];
}
