import {
  useCallback,
  useEffect,
  useReducer,
  useState,
  useSyncExternalStore,
} from "react";

import type { RecordRef } from "@companion/sync/records/record";
import { useSync } from "@/lib/runtime/use-runtime";

/** A record's value, kept current. Undefined until it has been read once. */
export function useRecord<T>({ key, format }: RecordRef<T>): T | undefined {
  const { records } = useSync();
  const subscribe = useCallback(
    (onChange: () => void) =>
      records.subscribe((changed) => changed === key && onChange()),
    [records, key],
  );
  const value = useSyncExternalStore(subscribe, () =>
    records.peek({ key, format }),
  );
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  const [error, setError] = useState<unknown>(null);

  const isMissing = value === undefined;
  useEffect(() => {
    if (isMissing) records.read({ key, format }).then(rerender, setError);
  }, [records, key, format, isMissing]);

  // The error screen names the cause and offers a retry.
  if (error) throw error;
  return value;
}
