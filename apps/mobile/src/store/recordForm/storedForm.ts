import type { Notebook, NotebookRecord, RecordContent } from "@deulpan/sync";
import { z } from "zod";
import { storageKeys } from "../../constants";
import { storage } from "../../platform/storage";
import { currentNotebook } from "../notebook";
import { readStored, writeStored } from "../storedValue";
import { changesOf } from "./formContent";
import { formValuesSchema, type FormValues } from "./formValues";

const NEW_SLOT = "new";

const openFormSchema = z.object({ id: z.string().optional() });
type FormRoute = z.infer<typeof openFormSchema>;

function notebook(): Notebook {
  const open = currentNotebook();
  if (!open) throw new Error("No notebook is open");
  return open;
}

function slotOf({ id, editing }: FormValues): string {
  return editing ? id : NEW_SLOT;
}

/** The unsaved form for a record, or for a new one. Rejects when the store cannot be read. */
export async function loadForm(
  record?: NotebookRecord,
): Promise<FormValues | null> {
  const stored = await notebook().forms.load(record?.id ?? NEW_SLOT);
  const { data: values } = formValuesSchema.safeParse(stored?.values);
  if (!values) return null;
  if (record) {
    // Another phone may have removed some media since.
    const media = values.media.filter(
      (item) =>
        "fileName" in item || record.media.some(({ id }) => id === item.id),
    );
    return { ...values, media };
  }
  // A kill just after Save leaves the form of a record that exists.
  const { records } = notebook().snapshot();
  return records.some(({ id }) => id === values.id) ? null : values;
}

export async function storeForm(values: FormValues): Promise<void> {
  const { fileNames } = values;
  await notebook().forms.store(slotOf(values), { values, fileNames });
}

export async function discardForm(values: FormValues): Promise<void> {
  await notebook().forms.discard(slotOf(values));
}

/** Resolves once the record is stored on the phone. */
export async function saveForm(
  values: FormValues,
  content: RecordContent,
): Promise<void> {
  const { id, editing } = values;
  if (!editing) return notebook().save(id, content);
  await notebook().edit(id, changesOf(values, content));
  // Saving a refused record unchanged means "try again".
  if (notebook().snapshot().deliveries[id]?.stage === "refused")
    notebook()
      .retry(id)
      .catch(() => {});
}

/** Notes that the form is on screen until the returned function is called, which a kill never does. */
export function markFormOpen({ id, editing }: FormValues): () => void {
  const route: FormRoute = editing ? { id } : {};
  // Without the note, the form is still offered at the next tap on +.
  writeStored(storageKeys.openForm, route).catch(() => {});
  return () => void storage.remove(storageKeys.openForm).catch(() => {});
}

/** The route of a form that held work when the app was killed. */
export async function interruptedForm(): Promise<FormRoute | null> {
  const route = await readStored(storageKeys.openForm, openFormSchema);
  if (!route) return null;
  const stored = await currentNotebook()?.forms.load(route.id ?? NEW_SLOT);
  return stored ? route : null;
}
