import { useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../hooks";
import { Button } from "../base";

type HeaderSaveProps = { busy: boolean; onPress: () => void };

/** Puts a form's Save at the right of its screen's header. */
export function HeaderSave({ busy, onPress }: HeaderSaveProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <Button
          kind="plain"
          label={t("common.save")}
          busy={busy}
          onPress={onPress}
        />
      ),
    });
  }, [busy, navigation, onPress, t]);
  return null;
}
