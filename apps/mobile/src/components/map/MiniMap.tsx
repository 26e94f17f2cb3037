import { boundsAround, obscuredCell, type Point } from "@deulpan/domain";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MapCanvas } from "./MapCanvas";
import { Pin } from "./Pin";

const HEIGHT = 160;
const RADIUS_KM = { point: 14, cell: 20 };

type MiniMapProps = {
  point: Point;
  /** Shows the cell that the place lies in, and no pin. */
  obscured: boolean;
};

export function MiniMap({ point, obscured }: MiniMapProps) {
  const { t } = useTranslation();
  return (
    <View style={{ height: HEIGHT }}>
      <MapCanvas
        key={[point.lat, point.lng, obscured].join()}
        still
        label={t(obscured ? "map.obscuredPlace" : "map.place")}
        initialBounds={boundsAround(
          point,
          obscured ? RADIUS_KM.cell : RADIUS_KM.point,
        )}
        areas={obscured ? [obscuredCell(point)] : []}
        marks={
          obscured
            ? []
            : [{ id: "pin", point, label: t("map.pin"), icon: <Pin /> }]
        }
      />
    </View>
  );
}
