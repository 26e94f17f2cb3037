import type { RecordFilter } from "@deulpan/domain";
import { useCallback, useEffect, useState } from "react";
import { currentPoint } from "../../platform/location";

type Nearby = {
  filter: RecordFilter | "locating" | "unavailable";
  locate: () => Promise<void>;
};

// A kilometre is precise enough for a 10 km circle: the server learns no more, and a short walk keeps the list.
function coarse(degrees: number): number {
  return Number(degrees.toFixed(2));
}

export function useNearbyFilter(): Nearby {
  const [filter, setFilter] = useState<Nearby["filter"]>("locating");

  const locate = useCallback(async () => {
    setFilter((last) => (last === "unavailable" ? "locating" : last));
    const point = await currentPoint({ ask: true });
    setFilter((last) => {
      if (point) return { near: [coarse(point.lat), coarse(point.lng)] };
      return last === "locating" ? "unavailable" : last;
    });
  }, []);
  useEffect(() => void locate(), [locate]);

  return { filter, locate };
}
