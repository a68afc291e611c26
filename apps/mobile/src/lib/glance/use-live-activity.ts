import { liveActivityRecord } from "@companion/sync/glance/records";
import { showFailure } from "@/lib/messages/messages";
import { useRecord } from "@/lib/records/use-record";
import { useRuntime } from "@/lib/runtime/use-runtime";

import { hasIosWidgets } from "./native-modules";

export function useLiveActivity(): {
  isOn: boolean;
  isAvailable: boolean;
  change(isOn: boolean): void;
} {
  const { sync, demo } = useRuntime();
  return {
    isOn: useRecord(liveActivityRecord) ?? liveActivityRecord.format.empty,
    isAvailable: !demo && hasIosWidgets(),
    change: (isOn) =>
      void sync.records.write(liveActivityRecord, isOn).catch(showFailure),
  };
}
