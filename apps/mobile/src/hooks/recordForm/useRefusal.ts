import { isErrorCode } from "@deulpan/domain";
import type { Refusal } from "@deulpan/sync";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../useAppStore";

const fieldLabels = {
  media: "media",
  taxonGroup: "taxonGroup",
  speciesId: "species",
  habitat: "habitat",
  observedAt: "observedAt",
  lat: "place",
  lng: "place",
  accuracyM: "place",
  weather: "weather",
  count: "count",
  note: "note",
  missionIds: "missions",
  visibility: "visibility",
} as const;

type WordedRefusal = Pick<Refusal, "mediaId"> & {
  reason: string;
  labels: string[];
};

/** Why the record being edited could not be sent, and which of the form's fields to check. */
export function useRefusal(id: string | undefined): WordedRefusal | null {
  const { t } = useTranslation();
  const refusal = useAppSelector(({ notebook }) => {
    const delivery = id ? notebook.deliveries[id] : undefined;
    return delivery?.stage === "refused" ? delivery.refusal : null;
  });
  if (!refusal) return null;

  const { code, message, fields, mediaId } = refusal;
  const labels = Object.entries(fieldLabels)
    .filter(([name]) => fields.some((path) => path.split(".")[0] === name))
    .map(([, label]) => t(`terms.field.${label}`));
  const ownReason =
    code === "file_vanished" ? t("recordForm.vanished") : message;
  return {
    reason: isErrorCode(code) ? t(`refusals.error.${code}`) : ownReason,
    labels: [...new Set(labels)],
    mediaId,
  };
}
