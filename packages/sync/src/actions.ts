import { dequal } from "dequal/lite";
import type { Action } from "./store/change";
import { idsOf } from "./store/pending";
import type { NotebookRecord, RecordContent } from "./types";

/** The edit that sets `content` on a record, or null when it names no field. */
export function editOf(
  shown: NotebookRecord,
  content: Partial<RecordContent>,
): Action | null {
  if (Object.values(content).every((value) => value === undefined)) return null;
  const keptIds = idsOf(content.media ?? shown.media);
  const droppedMediaIds = idsOf(shown.media).filter(
    (id) => !keptIds.includes(id),
  );
  return { kind: "edit", content, droppedMediaIds };
}

/** The Save of a record that this runtime has not seen, given the media of any earlier Save. */
export function draftOf(
  content: RecordContent,
  earlierMediaIds: string[] | undefined,
): Action {
  const keptIds = idsOf(content.media);
  const droppedMediaIds = earlierMediaIds?.filter(
    (id) => !keptIds.includes(id),
  );
  return { kind: "create", content, droppedMediaIds };
}

/** Another Save under the same id is an edit of what differs. */
export function resaveOf(
  shown: NotebookRecord,
  content: RecordContent,
): Action | null {
  const differing = (Object.keys(content) as (keyof RecordContent)[]).filter(
    (field) =>
      field === "media"
        ? !dequal(idsOf(content.media), idsOf(shown.media))
        : !dequal(content[field], shown[field]),
  );
  return editOf(
    shown,
    Object.fromEntries(differing.map((field) => [field, content[field]])),
  );
}
