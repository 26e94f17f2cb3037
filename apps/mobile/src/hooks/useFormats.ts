import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { createFormats, type Formats } from "../i18n";

export function useFormats(): Formats {
  const { t, i18n } = useTranslation();
  return useMemo(() => createFormats(t, i18n.language), [t, i18n.language]);
}
