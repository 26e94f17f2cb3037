import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";

dayjs.extend(utc);

export const KOREA_OFFSET_MINUTES = 9 * 60;

const MINUTE_MS = 60_000;

/** The date on the observer's own calendar, as YYYY-MM-DD. */
export function localDateOf(observedAt: string): string {
  return observedAt.slice(0, 10);
}

export function localMonthOf(observedAt: string): string {
  return observedAt.slice(0, 7);
}

export function offsetMinutesOf(observedAt: string): number {
  const [, sign, hours, minutes] =
    /([+-])(\d\d):(\d\d)$/.exec(observedAt) ?? [];
  return sign
    ? (sign === "-" ? -1 : 1) * (Number(hours) * 60 + Number(minutes))
    : 0;
}

export function formatOffset(offsetMinutes: number): string {
  const size = new Date(Math.abs(offsetMinutes) * MINUTE_MS)
    .toISOString()
    .slice(11, 16);
  return `${offsetMinutes < 0 ? "-" : "+"}${size}`;
}

/** An instant as a clock at that offset showed it: 2026-05-01T00:30:00+09:00. */
export function atOffset(epochMs: number, offsetMinutes: number): string {
  const clock = new Date(epochMs + offsetMinutes * MINUTE_MS).toISOString();
  return clock.replace(/(\.000)?Z$/, formatOffset(offsetMinutes));
}

/** The observer's wall clock, for formatting whatever zone the reader is in. */
export function wallClockOf(observedAt: string): dayjs.Dayjs {
  return dayjs.utc(
    Date.parse(observedAt) + offsetMinutesOf(observedAt) * MINUTE_MS,
  );
}

/** The first and last date of a YYYY-MM month. */
export function datesOfMonth(month: string): { from: string; to: string } {
  const from = `${month}-01`;
  return { from, to: dayjs.utc(from).endOf("month").format("YYYY-MM-DD") };
}
