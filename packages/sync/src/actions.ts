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

/** A first Save makes a draft. Another under the same id is an edit of what differs. */
export function saveOf(
  shown: NotebookRecord | undefined,
  content: RecordContent,
): Action | null {
  if (!shown) return { kind: "create", content };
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
