import { usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../hooks";
import { showToast } from "../feedback";
import { HeaderSave } from "../forms";

type FormHeaderProps = {
  attaching: boolean;
  saving: boolean;
  holdsWork: () => boolean;
  onSave: () => void;
};

/** Puts Save in the header, and says what becomes of the form when the observer goes back. */
export function FormHeader({
  attaching,
  saving,
  holdsWork,
  onSave,
}: FormHeaderProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  // A shot exists nowhere else until it has been copied.
  usePreventRemove(attaching, () =>
    showToast(t("recordForm.stillAttaching"), "error"),
  );

  useEffect(
    () =>
      navigation.addListener("beforeRemove", () => {
        if (!attaching && holdsWork()) showToast(t("recordForm.keptForLater"));
      }),
    [navigation, t, attaching, holdsWork],
  );

  return <HeaderSave busy={attaching || saving} onPress={onSave} />;
}
