import { isErrorCode } from "@deulpan/domain";
import type { Delivery, Refusal, SyncActivity } from "@deulpan/sync";
import type { TFunction } from "i18next";
import type { Formats } from "../../i18n";

type Wording = { t: TFunction; formats: Formats };

/** The form's field for each field that the server can refuse. */
const formFields = {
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

function bytesText(
  { sentBytes, totalBytes }: { sentBytes: number; totalBytes: number },
  { t, formats }: Wording,
): string {
  return t("sync.bytes", {
    sent: formats.megabytes(sentBytes),
    total: formats.megabytes(totalBytes),
  });
}

export function activityText(
  activity: Exclude<SyncActivity, { stage: "idle" }>,
  wording: Wording,
): string {
  const { t, formats } = wording;
  switch (activity.stage) {
    case "offline":
      return activity.unsent > 0
        ? t("sync.offlineUnsent", { count: activity.unsent })
        : t("sync.offline");
    case "sending": {
      const { position, total } = activity;
      const bytes = bytesText(activity, wording);
      return t("sync.sending", { position, total, bytes });
    }
    case "retrying":
      return t("sync.retrying", {
        count: activity.unsent,
        time: formats.clock(activity.at),
      });
    case "refused":
    case "needsWifi":
      return t(`sync.${activity.stage}`, { count: activity.unsent });
    case "needsSignIn":
    case "downloading":
      return t(`sync.${activity.stage}`);
  }
}

export function reasonText({ code, message }: Refusal, t: TFunction): string {
  if (code === "file_vanished") return t("sync.fileVanished");
  return isErrorCode(code) ? t(`refusals.error.${code}`) : message;
}

function remedyText({ mediaId, fields }: Refusal, t: TFunction): string {
  if (mediaId) return t("sync.remedyFile");
  const names = Object.entries(formFields)
    .filter(([field]) => fields.some((path) => path.split(".")[0] === field))
    .map(([, name]) => t(`terms.field.${name}`));
  return names.length > 0
    ? t("sync.remedyFields", { fields: [...new Set(names)].join(", ") })
    : t("sync.remedy");
}

export function deliveryText(delivery: Delivery, wording: Wording): string {
  const { t, formats } = wording;
  switch (delivery.stage) {
    case "sending":
      return delivery.totalBytes > 0
        ? bytesText(delivery, wording)
        : t("terms.syncState.uploading");
    case "retrying":
      return t("sync.delivery.retrying", { time: formats.clock(delivery.at) });
    case "refused": {
      const reason = reasonText(delivery.refusal, t);
      return `${t("sync.delivery.refused", { reason })}\n${remedyText(delivery.refusal, t)}`;
    }
    default:
      return t(`sync.delivery.${delivery.stage}`);
  }
}
