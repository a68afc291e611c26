import type { AlertSettings } from "@companion/core/alerts/settings";
import { alertSettingsRecord } from "@companion/sync/alerts/records";
import { showFailure } from "@/lib/messages/messages";
import { useRecord } from "@/lib/records/use-record";
import { useSync } from "@/lib/runtime/use-runtime";

export function useAlertSettings(): [
  AlertSettings | undefined,
  (changes: Partial<AlertSettings>) => void,
] {
  const { records } = useSync();
  const change = (changes: Partial<AlertSettings>): void => {
    records
      .update(alertSettingsRecord, (saved) => ({ ...saved, ...changes }))
      .catch(showFailure);
  };
  return [useRecord(alertSettingsRecord), change];
}
