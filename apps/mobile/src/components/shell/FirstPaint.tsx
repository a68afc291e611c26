import { useEffect, useState, type ReactElement } from "react";

import { storeRecord } from "@companion/sync/store/records";
import { AccountContext, useAccounts } from "@/lib/accounts/use-account";
import { opensOnStore } from "@/lib/runtime/first-paint";
import { useSync } from "@/lib/runtime/use-runtime";

import OrNothing from "./OrNothing";
import StoreCover from "./StoreCover";

/** Draws the saved store, if the app opens on one, and says when that is on screen. */
export default function FirstPaint({
  onDone,
}: {
  onDone(): unknown;
}): ReactElement | null {
  const { records } = useSync();
  const { active } = useAccounts();
  const [hasStore] = useState(
    () => !!active && !!records.peek(storeRecord(active.id)) && opensOnStore(),
  );
  useEffect(() => {
    if (hasStore) requestAnimationFrame(() => setTimeout(onDone));
    else onDone();
  }, [hasStore, onDone]);

  if (!hasStore) return null;
  return (
    <OrNothing>
      <AccountContext value={active}>
        <StoreCover />
      </AccountContext>
    </OrNothing>
  );
}
