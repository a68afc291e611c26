import { promptRecord } from "@companion/sync/alerts/records";
import { showFailure, showMessage } from "@/lib/messages/messages";
import type { Runtime } from "@/lib/runtime/runtime";

import { askPermission, PERMISSION_KEY } from "./use-permission";

/** At the first wish, says why notifications matter and offers the system's prompt. */
export async function offerNotifications({
  sync,
  queries,
  demo,
}: Runtime): Promise<void> {
  if (demo || (await sync.records.read(promptRecord)).wasAskedAtWish) return;
  if ((await sync.ports.notifier.permission()) !== "undetermined") return;
  await sync.records.update(promptRecord, (prompt) => ({
    ...prompt,
    wasAskedAtWish: true,
  }));
  showMessage({
    text: "Allow notifications to hear when this skin is on sale.",
    action: {
      label: "Allow",
      onPress: () =>
        void askPermission(sync).then(
          (answer) => queries.setQueryData(PERMISSION_KEY, answer),
          showFailure,
        ),
    },
  });
}
