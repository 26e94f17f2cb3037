import { saveForm, type FormValues } from "../../store/recordForm";
import type { MissionTag } from "../missions/useMissionTags";
import { useAction } from "../useAction";
import type { Autosave } from "./useAutosave";
import { useRecordForm } from "./useFormValues";

type SaveRecordInput = {
  /** Those of the chosen missions that the find still fits. */
  missions: MissionTag[];
  anyVanished(): Promise<boolean>;
  autosave: Autosave;
  /** Given the inputs at fault. */
  onInvalid(names: string[]): void;
};

/** Checks the form and stores the record on the phone. `onSaved` runs only once it is stored. */
export function useSaveRecord({
  missions,
  anyVanished,
  autosave,
  onInvalid,
}: SaveRecordInput) {
  const form = useRecordForm();
  return useAction((onSaved: (values: FormValues) => void) =>
    form.handleSubmit(
      async (content) => {
        if (await anyVanished()) return onInvalid(["media"]);
        const values = form.getValues();
        const missionIds = missions.map(({ id }) => id);
        await saveForm(values, { ...content, missions, missionIds });
        // The record is safe by now, and a form left behind is not offered again.
        await autosave.discard().catch(() => {});
        onSaved(values);
      },
      (errors) => onInvalid(Object.keys(errors)),
    )(),
  );
}
