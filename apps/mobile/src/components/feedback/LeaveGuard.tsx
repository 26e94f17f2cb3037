import {
  usePreventRemove,
  type NavigationAction,
} from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../hooks";
import { ConfirmSheet } from "./ConfirmSheet";

type LeaveGuardProps = { unsaved: boolean };

/** Asks before the back button or gesture takes typed text away. */
export function LeaveGuard({ unsaved }: LeaveGuardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));

  if (!leaving) return null;
  return (
    <ConfirmSheet
      title={t("common.discardTitle")}
      confirmLabel={t("common.discard")}
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
}
