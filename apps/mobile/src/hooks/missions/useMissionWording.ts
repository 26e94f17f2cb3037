import type { Mission } from "@deulpan/domain";
import { useTranslation } from "react-i18next";
import { useFormats } from "../useFormats";

/** A mission's rules and standing as words. */
export function useMissionWording(
  mission: Mission,
): Record<"groups" | "area" | "dates" | "standing", string> {
  const { t } = useTranslation();
  const formats = useFormats();
  const { taxonGroups, areaPolygon, areaRegionCodes, startDate, endDate } =
    mission;
  const start = formats.date(startDate);
  return {
    groups:
      taxonGroups.map((group) => t(`terms.taxonGroup.${group}`)).join(", ") ||
      t("missions.anyGroup"),
    area: areaPolygon
      ? t("missions.polygon")
      : areaRegionCodes.map(formats.region).join(" / ") ||
        t("missions.anywhere"),
    dates: endDate
      ? `${start} – ${formats.date(endDate)}`
      : t("missions.fromDate", { date: start }),
    standing: [
      t(`missions.state.${mission.state}`),
      ...(mission.isPublic ? [] : [t("missions.unlisted")]),
      t("missions.participants", { count: mission.participantIds.length }),
      t("common.records", { count: mission.recordCount }),
    ].join(" · "),
  };
}
