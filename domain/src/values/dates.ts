// Calendar dates stay `YYYY-MM-DD` strings and are counted in UTC, so no time zone can move them.

export const DAY_MS = 86_400_000;
const EARLIEST_ZONE_MS = 14 * 3_600_000;

const dateAt = (ms: number) => new Date(ms).toISOString().slice(0, 10);

export function shiftDate(date: string, days: number): string {
  return dateAt(Date.parse(date) + days * DAY_MS);
}

/** Both ends count. */
export function countDays(start: string, end: string): number {
  return (Date.parse(end) - Date.parse(start)) / DAY_MS + 1;
}

export function datesBetween(start: string, end: string): string[] {
  return Array.from({length: countDays(start, end)}, (_, day) => shiftDate(start, day));
}

/** The date at UTC+14, which no device on Earth is ahead of. */
export function latestDateAt(instant: string): string {
  return dateAt(Date.parse(instant) + EARLIEST_ZONE_MS);
}
