import type { NotebookRecord } from "@deulpan/sync";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { space } from "../../constants";
import { useAppSelector, useFormats } from "../../hooks";
import { useAttachments } from "../../hooks/recordForm/useAttachments";
import { useAutosave } from "../../hooks/recordForm/useAutosave";
import { useFormMissions } from "../../hooks/recordForm/useFormMissions";
import {
  changeValues,
  useRecordForm,
} from "../../hooks/recordForm/useFormValues";
import { useReveal } from "../../hooks/recordForm/useReveal";
import { useSaveRecord } from "../../hooks/recordForm/useSaveRecord";
import { useShownMedia } from "../../hooks/recordForm/useShownMedia";
import type { FormValues } from "../../store/recordForm";
import { Button } from "../base";
import { ConfirmSheet } from "../feedback";
import { FormTextField } from "../forms";
import { Column, ScrollPage } from "../layout";
import { MissionTagField } from "../missions";
import { deliveryText, reasonText } from "../sync";
import { FormBanner } from "./FormBanner";
import { FormFooter } from "./FormFooter";
import { FormHeader } from "./FormHeader";
import { MediaField } from "./MediaField";
import { GroupField, HabitatField, SpeciesField } from "./OrganismFields";
import { PlaceField } from "./PlaceField";
import { TimeField } from "./TimeField";
import { VisibilityField } from "./VisibilityField";
import { WeatherField } from "./WeatherField";

export type FormPageProps = {
  /** The record being edited. */
  record?: NotebookRecord;
  /** It came back from the autosave. */
  restored: boolean;
  onSaved: (values: FormValues) => void;
  onSavedForNext: (values: FormValues) => void;
  onDiscarded: (then: "startOver" | "leave") => void;
};

export function FormPage({
  record,
  restored,
  onSaved,
  onSavedForNext,
  onDiscarded,
}: FormPageProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const form = useRecordForm();
  const autosave = useAutosave(restored);
  const attachments = useAttachments(autosave.storeNow);
  const { media, vanishedIds, anyVanished } = useShownMedia(record);
  const missions = useFormMissions();
  const refused = useAppSelector(({ notebook }) => {
    const delivery = record && notebook.deliveries[record.id];
    return delivery?.stage === "refused" ? delivery : null;
  });
  const { page, content, anchor, reveal } = useReveal();
  const save = useSaveRecord({
    missions: missions.tags,
    anyVanished,
    autosave,
    onInvalid: reveal,
  });
  const [discarding, setDiscarding] = useState<"startOver" | "leave">();

  const attaching = attachments.pending > 0;
  const faults = Object.fromEntries([
    ...(refused?.refusal.mediaId
      ? [[refused.refusal.mediaId, reasonText(refused.refusal, t)]]
      : []),
    ...vanishedIds.map((id) => [id, t("sync.fileVanished")]),
  ]);
  const failure =
    save.error ?? (autosave.failed && t("recordForm.autosaveFailed"));

  return (
    <>
      <FormHeader
        attaching={attaching}
        saving={save.busy}
        holdsWork={() => !autosave.failed && autosave.holdsWork()}
        onSave={() => save.run(onSaved)}
      />
      {failure && <FormBanner failed message={failure} />}
      <ScrollPage ref={page}>
        <View ref={content} collapsable={false}>
          {refused && (
            <FormBanner
              failed
              message={deliveryText(refused, { t, formats })}
            />
          )}
          {restored && (
            <FormBanner
              message={t("recordForm.restored")}
              action={{
                label: t("recordForm.startOver"),
                onPress: () => setDiscarding("startOver"),
              }}
            />
          )}
          <Column padded gap="lg">
            <View ref={anchor("media")} collapsable={false}>
              <MediaField
                media={media}
                faults={faults}
                attachments={attachments}
              />
            </View>
            <View
              ref={anchor("taxonGroup", "habitat")}
              collapsable={false}
              style={{ gap: space.lg }}
            >
              <GroupField />
              <HabitatField />
            </View>
            <SpeciesField />
            <View
              ref={anchor("pin", "time", "tempC")}
              collapsable={false}
              style={{ gap: space.lg }}
            >
              <PlaceField />
              <TimeField />
              <WeatherField />
            </View>
            <View
              ref={anchor("count", "note")}
              collapsable={false}
              style={{ gap: space.lg }}
            >
              <FormTextField
                control={form.control}
                name="count"
                label={t("terms.field.count")}
                keyboardType="number-pad"
                selectTextOnFocus
              />
              <FormTextField
                control={form.control}
                name="note"
                label={t("terms.field.note")}
                multiline
              />
            </View>
            <MissionTagField
              choice={missions}
              onChange={(chosen) => changeValues(form, { missions: chosen })}
            />
            <VisibilityField />
            <Button
              danger
              kind="plain"
              label={t("common.discard")}
              disabled={attaching}
              onPress={() => setDiscarding("leave")}
            />
          </Column>
        </View>
      </ScrollPage>
      {!record && (
        <FormFooter>
          <Button
            kind="outlined"
            label={t("recordForm.saveAndNext")}
            disabled={attaching || save.busy}
            onPress={() => save.run(onSavedForNext)}
          />
        </FormFooter>
      )}
      {discarding && (
        <ConfirmSheet
          title={t(record ? "common.discardTitle" : "recordForm.discardTitle")}
          message={t("recordForm.discardMessage")}
          confirmLabel={t("common.discard")}
          onConfirm={() =>
            autosave.discard().then(() => onDiscarded(discarding))
          }
          onClose={() => setDiscarding(undefined)}
        />
      )}
    </>
  );
}
