import { toFilterQuery, type Point, type RecordFilter } from "@deulpan/domain";
import { useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAppNavigation } from "../../hooks";
import {
  boundsOf,
  widened,
  type Cluster,
  type MapHandle,
  type Mark,
  type Viewport,
} from "../../platform/map";
import { isFiltered } from "../filters";
import { Column } from "../layout";
import { COUNTRY, Dot, MapCanvas, outlinesOf, Ring, viewOf } from "../map";
import { Bubble } from "./Bubble";
import { Legend } from "./Legend";
import { MapStatus } from "./MapStatus";
import { PreviewCard } from "./PreviewCard";
import { useMapPoints } from "./useMapPoints";
import { useObserverPlace } from "./useObserverPlace";
import { useSpotFinder } from "./useSpotFinder";

/** A point stands for a cell of records, which may lie this far from it on the screen. */
const CELL_REACH = 24;

type RecordMapProps = {
  filter: RecordFilter;
  /** Outlined, and framed when the map opens. By default, the filter's regions. */
  area?: { polygon: Point[] | null; regionCodes: string[] };
  /** Opens on the observer, where there is no area and permission is already given. */
  nearObserver?: boolean;
};

/** The public records that match a filter, as clustered points. */
export function RecordMap({ filter, area, nearObserver }: RecordMapProps) {
  const { t } = useTranslation();
  const map = useRef<MapHandle>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [previewed, setPreviewed] = useState<Cluster | null>(null);
  const navigation = useAppNavigation();
  const result = useMapPoints(filter, viewport);
  const findSpot = useSpotFinder(filter);
  const { areas, frame } = useArea(
    area ?? { polygon: null, regionCodes: filter.region ?? [] },
  );
  const { place, stayPut, locate } = useObserverPlace(
    map,
    Boolean(nearObserver) && !frame,
    viewport !== null,
  );
  const empty = t(
    !area && isFiltered(filter) ? "explore.noMatches" : "map.noneYet",
  );

  useEffect(() => {
    if (frame) map.current?.show(frame);
  }, [frame]);

  const filterText = JSON.stringify(filter);
  useEffect(() => setPreviewed(null), [filterText]);

  const { points } = result;
  const zoom = viewport?.zoom ?? 0;
  const records = useMemo(
    () => ({
      points,
      bubbleOf: (cluster: Cluster) => <Bubble point={cluster} />,
      labelOf: ({ count, taxonGroup }: Cluster) =>
        t(count === 1 ? "map.oneRecord" : "map.manyRecords", {
          count,
          group: t(`terms.taxonGroup.${taxonGroup}`),
        }),
      async onPress(cluster: Cluster) {
        setPreviewed(cluster.id ? cluster : null);
        if (cluster.id) return;
        const found = await findSpot(cluster, zoom);
        const bounds = boundsOf(cluster.members);
        if (found) navigation.navigate("Spot", toFilterQuery(found));
        else map.current?.show(widened({ bounds, zoom }, CELL_REACH));
      },
    }),
    [points, zoom, findSpot, navigation, t],
  );

  const marks = useMemo(() => {
    const all: Mark[] = [];
    if (place)
      all.push({ id: "you", point: place, label: t("map.you"), icon: <Dot /> });
    if (previewed) {
      const label = t("map.selected");
      all.push({ id: "selected", point: previewed, label, icon: <Ring /> });
    }
    return all;
  }, [place, previewed, t]);

  return (
    <Column fill>
      <View style={{ flex: 1 }} onTouchStart={stayPut}>
        <MapCanvas
          ref={map}
          initialBounds={frame ?? COUNTRY}
          records={records}
          marks={marks}
          areas={areas}
          onPress={() => setPreviewed(null)}
          onSettle={setViewport}
          onLocate={locate}
        />
        {viewport && (
          <MapStatus
            filter={filter}
            bounds={viewport.bounds}
            result={result}
            empty={empty}
            onShow={(bounds) => map.current?.show(bounds)}
          />
        )}
      </View>
      <Legend points={points} />
      {previewed?.id && (
        <PreviewCard id={previewed.id} onClose={() => setPreviewed(null)} />
      )}
    </Column>
  );
}

/** Keyed by content, so that a refetched mission does not move the map. */
function useArea(area: NonNullable<RecordMapProps["area"]>) {
  const text = JSON.stringify(area);
  return useMemo(() => {
    const { polygon, regionCodes }: typeof area = JSON.parse(text);
    const areas = polygon ? [polygon] : outlinesOf(regionCodes);
    return { areas, frame: areas.length > 0 ? viewOf(areas.flat()) : null };
  }, [text]);
}
