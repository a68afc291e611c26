import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
  unregisterTaskAsync,
} from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { readAccounts } from "@companion/sync/accounts/accounts";
import { checkInBackground } from "@companion/sync/alerts/check-alerts";
import { waitAtMost } from "@companion/sync/alerts/time-limit";
import { publishGlance } from "@/lib/glance/publish-glance";
import { openRealSync } from "@/lib/runtime/runtime";

export const TASK_NAME = "check-stores";

/** The least that Android allows. A run with nothing to fetch sends no request. */
const EVERY_MINUTES = 15;
const GLANCE_LIMIT = 3000;

async function runTask(): Promise<boolean> {
  const sync = await openRealSync();
  const succeeded = await checkInBackground(sync);
  await waitAtMost(sync.ports.clock, GLANCE_LIMIT, publishGlance(sync));
  if (succeeded && (await readAccounts(sync)).length === 0)
    await unregisterTaskAsync(TASK_NAME);
  return succeeded;
}

defineTask(TASK_NAME, async () => {
  const { Success, Failed } = BackgroundTaskResult;
  return (await runTask().catch(() => false)) ? Success : Failed;
});

/** Resolves with whether the system will run it. */
export async function registerTask(): Promise<boolean> {
  const status = await getStatusAsync();
  if (status !== BackgroundTaskStatus.Available) return false;
  await registerTaskAsync(TASK_NAME, {
    minimumInterval: EVERY_MINUTES,
  });
  return true;
}
