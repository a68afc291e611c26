import { localDay } from "./time";

/** What stands for a figure that is undefined. */
export const DASH = "–";

/** How the phone writes dates and numbers. What is left out is the engine's choice. */
interface Conventions {
  locale?: string;
  uses24Hours?: boolean | null;
}

let readConventions = (): Conventions => ({});
// A formatter is slow to build on a phone, so each is built once, on first use.
let numberFormats: Intl.NumberFormat[] = [];
let percentFormats: Intl.NumberFormat[] = [];
const dateFormats = new Map<object, Intl.DateTimeFormat>();
let builtAtOffset = 0;

/** `read` is not called until something is formatted. */
export function setConventions(read: () => Conventions): void {
  let conventions: Conventions | undefined;
  readConventions = () => (conventions ??= read());
  numberFormats = [];
  percentFormats = [];
  dateFormats.clear();
}

export function dateFormat(
  options: Intl.DateTimeFormatOptions,
): (time: number | Date) => string {
  return (time) => {
    // A formatter keeps the time zone in which it was built, and phones travel.
    const offset = new Date().getTimezoneOffset();
    if (offset !== builtAtOffset) dateFormats.clear();
    builtAtOffset = offset;
    let format = dateFormats.get(options);
    if (!format) {
      const { locale, uses24Hours } = readConventions();
      // The phone's 24-hour switch overrides its locale, and Intl is not told of it.
      const clock: Intl.DateTimeFormatOptions =
        options.hour && typeof uses24Hours === "boolean"
          ? { hourCycle: uses24Hours ? "h23" : "h12" }
          : {};
      format = new Intl.DateTimeFormat(locale, { ...options, ...clock });
      dateFormats.set(options, format);
    }
    return format.format(time);
  };
}

function numberFormat(
  style: "decimal" | "percent",
  decimals: number,
): Intl.NumberFormat {
  return new Intl.NumberFormat(readConventions().locale, {
    style,
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
}

export function formatNumber(value: number | null, decimals = 0): string {
  if (value === null) return DASH;
  numberFormats[decimals] ??= numberFormat("decimal", decimals);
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
  if (value === null) return DASH;
  percentFormats[decimals] ??= numberFormat("percent", decimals);
  return percentFormats[decimals].format(value / 100);
}

/** "−40%". */
export function formatDiscount(percent: number): string {
  return `−${formatPercent(percent)}`;
}

export function formatVP(amount: number): string {
  return `${formatNumber(amount)} VP`;
}

/** "1 match", "3 matches". */
export function plural(count: number, one: string, many = `${one}s`): string {
  return `${formatNumber(count)} ${count === 1 ? one : many}`;
}

const formatClock = dateFormat({ hour: "numeric", minute: "2-digit" });

/** "20:14" or "8:14 PM", which no line break parts. */
export function formatTime(time: number): string {
  return formatClock(time).replace(/ /g, "\u00a0");
}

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
