import { periodOf } from "../dateRanges";
import { timelineOf } from "../periods";

const months = (counts) =>
  Object.entries<number>(counts).map(([month, count]) => ({ month, count }));
const decades = months({ "1995-04": 2, "2024-02": 5, "2024-05": 7 });

test("a few months show as a year of months, gaps included", () => {
  const { unit, bars } = timelineOf(months({ "2025-11": 3, "2026-02": 1 }), {});
  expect(unit).toBe("month");
  expect(bars).toHaveLength(12);
  expect(bars.slice(-4)).toEqual([
    { period: "2025-11", count: 3 },
    { period: "2025-12", count: 0 },
    { period: "2026-01", count: 0 },
    { period: "2026-02", count: 1 },
  ]);
});

test("thirty years show as years", () => {
  const { bars } = timelineOf(decades, {
    from: "2001-01-01",
    to: "2024-12-31",
  });
  expect(bars).toHaveLength(30);
  expect([bars[0], bars[29]]).toEqual([
    { period: "1995", count: 2 },
    { period: "2024", count: 12 },
  ]);
});

test("dates within one year open that year's months", () => {
  const { year, bars } = timelineOf(decades, {
    from: "2024-05-01",
    to: "2024-05-31",
  });
  expect(year).toBe("2024");
  expect(bars.map(({ count }) => count)).toEqual([
    0, 5, 0, 0, 7, 0, 0, 0, 0, 0, 0, 0,
  ]);
});

test.each([
  ["2024-01-01", "2024-12-31", "2024"],
  ["2024-02-01", "2024-02-29", "2024-02"],
  ["2024-02-01", "2024-02-28", undefined],
  ["2024-01-01", undefined, undefined],
])("%s to %s is the period %s", (from, to, period) => {
  expect(periodOf({ from, to })).toBe(period);
});
