import type { NotebookRecord } from "@deulpan/sync";
import { useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { Notice, showToast } from "../components/feedback";
import { RecordForm } from "../components/recordForm";
import type { ScreenProps } from "../constants";
import { useAppNavigation, useAppSelector } from "../hooks";
import { useStartingValues } from "../hooks/recordForm/useStartingValues";
import { selectOwnById } from "../store/ownRecords";

export function RecordFormScreen({
  route,
  navigation,
}: ScreenProps<"RecordForm">) {
  const { t } = useTranslation();
  const id = route.params?.id;
  const record = useAppSelector((state) =>
    id ? selectOwnById(state).get(id) : undefined,
  );

  useLayoutEffect(() => {
    navigation.setOptions({
      title: t(id ? "recordForm.editTitle" : "screens.RecordForm"),
    });
  }, [navigation, t, id]);

  return id && !record ? (
    <Notice
      icon="alert-circle-outline"
      message={t("recordForm.gone")}
      hint={t("recordForm.goneHint")}
    />
  ) : (
    <OpenedForm key={id} record={record} />
  );
}

type OpenedFormProps = { record?: NotebookRecord };

function OpenedForm({ record }: OpenedFormProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { start, readAgain, restart } = useStartingValues(record);

  if (start === "reading") return null;
  if (start === "unreadable") {
    return (
      <Notice
        icon="alert-circle-outline"
        message={t("recordForm.unreadable")}
        action={{ label: t("common.retry"), onPress: readAgain }}
      />
    );
  }
  return (
    <RecordForm
      key={start.round}
      values={start.values}
      restored={start.restored}
      record={record}
      onSaved={({ id }) => {
        showToast(t("recordForm.saved"));
        if (record) navigation.goBack();
        else navigation.replace("Record", { id });
      }}
      onSavedForNext={(saved) => {
        showToast(t("recordForm.saved"));
        restart(saved);
      }}
      onDiscarded={(then) =>
        then === "leave" ? navigation.goBack() : restart()
      }
    />
  );
}
