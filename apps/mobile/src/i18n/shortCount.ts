type Unit = [size: number, sign: string];

// Compact notation cannot be counted on in Hermes. Korean counts in ten thousands.
const units: Record<string, Unit[]> = {
  en: [
    [1e6, "M"],
    [1e3, "k"],
  ],
  ko: [
    [1e4, "만"],
    [1e3, "천"],
  ],
};

/** A count short enough for a map bubble or a bar, rounded down: 999, 1.2k, 34k. */
export function shortCount(count: number, language: string): string {
  const unit = units[language].find(([size]) => count >= size);
  if (!unit) return String(count);
  const [size, sign] = unit;
  const tenths = Math.floor((10 * count) / size);
  return `${tenths < 100 ? tenths / 10 : Math.floor(tenths / 10)}${sign}`;
}
