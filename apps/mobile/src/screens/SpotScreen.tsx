import { filterQuerySchema } from "@deulpan/domain";
import { useTranslation } from "react-i18next";
import { Notice } from "../components/feedback";
import { RecordQueryList, useHeaderRefresh } from "../components/records";
import type { ScreenProps } from "../constants";

/** The records under one marker that no zoom would part. */
export function SpotScreen({ route }: ScreenProps<"Spot">) {
  const { t } = useTranslation();
  const list = useHeaderRefresh();
  const filter = filterQuerySchema.safeParse(route.params).data;
  const empty = (
    <Notice icon="location-outline" message={t("map.noneInSight")} />
  );
  return filter ? (
    <RecordQueryList ref={list} filter={filter} empty={empty} />
  ) : (
    empty
  );
}
