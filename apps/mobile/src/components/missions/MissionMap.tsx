import { hasArea, type Mission } from "@deulpan/domain";
import { View } from "react-native";
import { RecordMap } from "../recordMap";

const HEIGHT = 280;

type MissionMapProps = { mission: Mission };

/** The mission's area and records, once it has either. */
export function MissionMap({ mission }: MissionMapProps) {
  const { id, areaPolygon, areaRegionCodes, recordCount } = mission;
  if (recordCount === 0 && !hasArea(mission)) return null;
  return (
    <View style={{ height: HEIGHT }}>
      <RecordMap
        filter={{ mission: id }}
        area={{ polygon: areaPolygon, regionCodes: areaRegionCodes }}
      />
    </View>
  );
}
