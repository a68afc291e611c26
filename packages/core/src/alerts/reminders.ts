import { rotationNumber } from "../store/rotation";
import { DAY } from "../time";
import type { Draft } from "./alert";
import type { AlertSettings } from "./settings";
import { dailyTime } from "./timing";

const REMINDER_DAYS = 7;

/**
 * A plain reminder for each rotation after the last one that was fetched. They
 * are scheduled ahead, so they come even if the app never gets to run.
 */
export function draftReminders(
  lastResetsAt: number | null,
  { daily, dailyMinute }: AlertSettings,
): Draft[] {
  if (!daily || lastResetsAt === null) return [];
  return Array.from({ length: REMINDER_DAYS }, (_, index) => {
    const endsAt = lastResetsAt + (index + 1) * DAY;
    const at = dailyTime(endsAt, dailyMinute);
    return {
      kind: "daily",
      topic: `reminder/${rotationNumber(endsAt)}`,
      accountId: null,
      title: "Your new store is ready",
      body: "Open the app to see today's skins and check your wishlist.",
      link: "/",
      at,
      makeBy: at,
      endsAt,
      isQuiet: false,
    };
  });
}
