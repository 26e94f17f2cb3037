import { NEARBY_KM } from "@deulpan/domain";
import { useTranslation } from "react-i18next";
import { useNearbyFilter } from "../../hooks/records/useNearbyFilter";
import { LoadingNotice, Notice } from "../feedback";
import { Feed, type FeedProps } from "./Feed";

type NearbyFeedProps = Pick<FeedProps, "ref">;

export function NearbyFeed({ ref }: NearbyFeedProps) {
  const { t } = useTranslation();
  const { filter, locate } = useNearbyFilter();

  if (filter === "locating") return <LoadingNotice />;
  if (filter === "unavailable") {
    return (
      <Notice
        icon="location-outline"
        message={t("records.noPosition")}
        hint={t("records.noPositionHint")}
        action={{ label: t("common.retry"), onPress: locate }}
      />
    );
  }
  return (
    <Feed
      ref={ref}
      filter={filter}
      title={t("records.nearbyBand", { km: NEARBY_KM })}
      emptyMessage={t("records.nearbyEmpty", { km: NEARBY_KM })}
      onRefresh={locate}
    />
  );
}
