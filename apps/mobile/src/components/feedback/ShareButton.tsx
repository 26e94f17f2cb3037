import { useTranslation } from "react-i18next";
import { shareLink } from "../../platform/share";
import type { SharedLink } from "../../platform/types";
import { IconButton } from "../base";
import { showToast } from "./Toasts";

export function ShareButton(link: SharedLink) {
  const { t } = useTranslation();

  function share(): void {
    shareLink(link).then(
      (outcome) => outcome === "copied" && showToast(t("common.linkCopied")),
      () => showToast(t("common.shareFailed"), "error"),
    );
  }

  return (
    <IconButton
      icon="share-outline"
      label={t("common.share")}
      onPress={share}
    />
  );
}
