const DECEMBER = 11;

/** The latest year whose review has opened, which it does on 1 December. */
export function reviewYear(now: number): number {
  const date = new Date(now);
  return date.getFullYear() - (date.getMonth() === DECEMBER ? 0 : 1);
}

/** A year's first and last moments on the phone's calendar. */
export function yearSpan(year: number): { from: number; to: number } {
  return {
    from: new Date(year, 0).getTime(),
    to: new Date(year + 1, 0).getTime() - 1,
  };
}

export function isInYear(time: number, year: number): boolean {
  return new Date(time).getFullYear() === year;
}
