import { isErrorCode } from "@deulpan/domain";
import { useTranslation } from "react-i18next";
import { captureProblemOf } from "../../platform/capture";

/** Why a file could not be picked, recorded or attached, in the reader's language. */
export function useCaptureMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    const problem = captureProblemOf(error);
    if (isErrorCode(problem)) return t(`refusals.error.${problem}`);
    return problem === "storage_failed"
      ? t("common.storageFailed")
      : t(`recordForm.capture.${problem}`);
  };
}
