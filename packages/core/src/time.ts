export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Riot sends the seconds left; the end is that far on, to the minute. */
export function endTime(serverNow: number, secondsLeft: number): number {
  return Math.round((serverNow + secondsLeft * SECOND) / MINUTE) * MINUTE;
}

const pad = (value: number): string => String(value).padStart(2, "0");

/** "07:42:18". A part of a second counts as one, so zero means over. */
export function formatCountdown(ms: number): string {
  const seconds = Math.max(0, Math.ceil(ms / SECOND));
  return [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map((part) => pad(Math.floor(part)))
    .join(":");
}

/** "12 d 20 h", "7 h 5 min" or "42 min". */
export function formatTimeLeft(ms: number): string {
  if (ms < MINUTE) return "under 1 min";
  const days = Math.floor(ms / DAY);
  const hours = Math.floor((ms % DAY) / HOUR);
  const minutes = Math.floor((ms % HOUR) / MINUTE);
  if (days > 0) return hours > 0 ? `${days} d ${hours} h` : `${days} d`;
  if (hours > 0)
    return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
  return `${minutes} min`;
}

/** "7 hours 42 minutes", for a screen reader. It changes only once a minute. */
export function spokenTimeLeft(ms: number): string {
  if (ms < MINUTE) return "under a minute";
  const days = Math.floor(ms / DAY);
  const counts = {
    day: days,
    hour: Math.floor((ms % DAY) / HOUR),
    minute: days > 0 ? 0 : Math.floor((ms % HOUR) / MINUTE),
  };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => `${count} ${unit}${count === 1 ? "" : "s"}`)
    .join(" ");
}

/** The date on the phone's calendar, as "2027-01-06". */
export function localDay(time: number): string {
  const date = new Date(time);
  return `${date.getFullYear()}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`;
}
