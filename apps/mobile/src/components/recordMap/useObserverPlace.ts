import { boundsAround, isInKorea, type Point } from "@deulpan/domain";
import { useEffect, useRef, useState, type RefObject } from "react";
import { useTranslation } from "react-i18next";
import { currentPoint } from "../../platform/location";
import type { MapHandle } from "../../platform/map";
import { showToast } from "../feedback";
import { viewAround } from "../map";

/** Wide enough to open on some borders and records. */
const OPENING_KM = 50;

/** With `follow`, the map starts on the observer if permission is already given. Only `locate` asks for it. */
export function useObserverPlace(
  map: RefObject<MapHandle | null>,
  follow: boolean,
  laidOut: boolean,
) {
  const { t } = useTranslation();
  const [place, setPlace] = useState<Point | null>(null);
  const mayMove = useRef(follow);

  useEffect(() => {
    if (!laidOut || !mayMove.current) return;
    void currentPoint({ ask: false }).then((point) => {
      setPlace(point);
      if (point && isInKorea(point) && mayMove.current)
        map.current?.show(boundsAround(point, OPENING_KM));
    });
  }, [map, laidOut]);

  return {
    place,
    /** A slow fix must not pull the map from under a finger. */
    stayPut(): void {
      mayMove.current = false;
    },
    async locate(): Promise<void> {
      const point = await currentPoint({ ask: true });
      setPlace(point);
      if (point) map.current?.show(viewAround(point));
      else showToast(t("map.noLocation"), "error");
    },
  };
}
