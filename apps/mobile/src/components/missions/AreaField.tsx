import type { Mission } from "@deulpan/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormats } from "../../hooks";
import { ButtonField } from "../forms";
import { AreaPicker, RegionPicker } from "../map";

export type Area = Pick<Mission, "areaRegionCodes" | "areaPolygon">;

const anywhere: Area = { areaRegionCodes: [], areaPolygon: null };

type AreaFieldProps = {
  value: Area;
  onChange: (area: Area) => void;
  error?: string;
};

/** Regions or a polygon: choosing one empties the other. */
export function AreaField({
  value: { areaRegionCodes, areaPolygon },
  onChange,
  error,
}: AreaFieldProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const [picking, setPicking] = useState<"regions" | "polygon" | null>(null);
  const shared = {
    placeholder: t("common.notSet"),
    onClear: () => onChange(anywhere),
  };
  const onClose = (): void => setPicking(null);

  return (
    <>
      <ButtonField
        {...shared}
        label={t("missions.regions")}
        icon="chevron-forward-outline"
        value={areaRegionCodes.map(formats.region).join(" / ") || null}
        onPress={() => setPicking("regions")}
      />
      <ButtonField
        {...shared}
        label={t("missions.drawnArea")}
        hint={t("missions.areaHint")}
        error={error}
        icon="map-outline"
        value={
          areaPolygon && t("missions.corners", { count: areaPolygon.length })
        }
        onPress={() => setPicking("polygon")}
      />
      {picking === "regions" && (
        <RegionPicker
          values={areaRegionCodes}
          onChange={(codes) =>
            onChange({ ...anywhere, areaRegionCodes: codes })
          }
          onClose={onClose}
        />
      )}
      {picking === "polygon" && (
        <AreaPicker
          value={areaPolygon}
          onPick={(polygon) => onChange({ ...anywhere, areaPolygon: polygon })}
          onClose={onClose}
        />
      )}
    </>
  );
}
