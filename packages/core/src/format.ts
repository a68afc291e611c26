import { localDay } from "./time";

/** What stands for a figure that is undefined. */
export const DASH = "–";

// A formatter is slow to build on a phone, so each is built once, on first use.
function once<T>(build: () => T): () => T {
  let value: T | undefined;
  return () => (value ??= build());
}

function dateFormat(
  options: Intl.DateTimeFormatOptions,
): (time: number) => string {
  const format = once(() => new Intl.DateTimeFormat(undefined, options));
  return (time) => format().format(time);
}

const numberFormats: Intl.NumberFormat[] = [];

export function formatNumber(value: number | null, decimals = 0): string {
  if (value === null) return DASH;
  numberFormats[decimals] ??= new Intl.NumberFormat(undefined, {
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
  return numberFormats[decimals].format(value);
}

/** "+21", "−16" or "0". */
export function formatSigned(value: number | null, decimals = 0): string {
  if (value === null) return DASH;
  const sign = value > 0 ? "+" : value < 0 ? "−" : "";
  return sign + formatNumber(Math.abs(value), decimals);
}

/** Takes a percent from 0 to 100. */
export function formatPercent(value: number | null, decimals = 0): string {
  return value === null ? DASH : `${formatNumber(value, decimals)}%`;
}

export function formatVP(amount: number): string {
  return `${formatNumber(amount)} VP`;
}

/** "1 match", "3 matches". */
export function plural(count: number, one: string, many = `${one}s`): string {
  return `${formatNumber(count)} ${count === 1 ? one : many}`;
}

export const formatTime = dateFormat({ hour: "2-digit", minute: "2-digit" });
const formatDayOfYear = dateFormat({ day: "numeric", month: "short" });
const formatFullDate = dateFormat({
  day: "numeric",
  month: "short",
  year: "numeric",
});

/** "14 Nov", with the year when it is not this one. */
export function formatDate(time: number, now: number): string {
  const thisYear = new Date(time).getFullYear() === new Date(now).getFullYear();
  return thisYear ? formatDayOfYear(time) : formatFullDate(time);
}

/** "20:14", with the date when it is not today. */
export function formatMoment(time: number, now: number): string {
  return localDay(time) === localDay(now)
    ? formatTime(time)
    : `${formatDate(time, now)}, ${formatTime(time)}`;
}
