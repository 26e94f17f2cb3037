import type { RecordSummary } from "@deulpan/domain";
import dayjs from "dayjs";
import type { DateRange } from "./dateRanges";

const MONTHS_IN_YEAR = 12;
const MOST_MONTHS = 24;

export type Timeline = {
  /** `year` is set where the months are one year's, out of many. */
  unit: "month" | "year";
  year?: string;
  /** Oldest first, with no gaps. */
  bars: { period: string; count: number }[];
};

/** Months while they are few. Beyond that, years, which open into their months as the dates narrow. */
export function timelineOf(
  byMonth: RecordSummary["byMonth"],
  { from, to }: DateRange,
): Timeline {
  function bars(start: dayjs.Dayjs, length: number, unit: Timeline["unit"]) {
    return Array.from({ length }, (_, i) => {
      const period = start
        .add(i, unit)
        .format(unit === "year" ? "YYYY" : "YYYY-MM");
      const count = byMonth
        .filter(({ month }) => month.startsWith(period))
        .reduce((sum, month) => sum + month.count, 0);
      return { period, count };
    });
  }

  const first = dayjs(byMonth[0].month);
  const last = dayjs(byMonth[byMonth.length - 1].month);
  const months = last.diff(first, "month") + 1;
  if (months <= MOST_MONTHS) {
    const length = Math.max(months, MONTHS_IN_YEAR);
    const start = last.subtract(length - 1, "month");
    return { unit: "month", bars: bars(start, length, "month") };
  }

  const year = from?.slice(0, 4);
  if (year && to?.startsWith(year)) {
    const january = dayjs(`${year}-01`);
    return {
      unit: "month",
      year,
      bars: bars(january, MONTHS_IN_YEAR, "month"),
    };
  }
  const years = last.year() - first.year() + 1;
  return { unit: "year", bars: bars(first, years, "year") };
}
