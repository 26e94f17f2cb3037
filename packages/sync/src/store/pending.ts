import type { Observation } from "@deulpan/domain";
import type { Attachment, RecordContent } from "../types";
import { attachmentsOf, type Change, type EditedFields } from "./change";
import { hidingOf, type Hiding } from "./hiding";

/** All that the server has yet to acknowledge about one record. */
export type Pending = {
  id: string;
  /** Oldest first. */
  changes: Change[];
  latestOrder: number;
  deleted: boolean;
  /** The first Save. A repeated one must also replace what another tab has sent. */
  draft: { change: Change; content: RecordContent; repeated: boolean } | null;
  /** The last value of each field that was set after it. */
  edits: EditedFields;
  hiding: Hiding | null;
  mediaEdits: { ids: string[]; droppedIds: string[] }[];
  /** The files that the record still holds, by media id. */
  attachments: Map<string, Attachment>;
};

export function foldChanges(id: string, unordered: Change[]): Pending {
  const changes = [...unordered].sort((a, b) => a.order - b.order);
  const pending: Pending = {
    id,
    changes,
    latestOrder: changes[changes.length - 1].order,
    deleted: false,
    draft: null,
    edits: {},
    hiding: null,
    mediaEdits: [],
    attachments: new Map(),
  };
  // A second tab may still list an item that the first has removed.
  const dropped = new Set<string>();
  for (const change of changes) {
    const { action } = change;
    if (action.kind === "delete")
      return { ...pending, deleted: true, attachments: new Map() };

    for (const item of attachmentsOf(action)) {
      pending.attachments.set(item.id, item);
      dropped.delete(item.id);
    }
    if (action.kind === "create" && change === changes[0]) {
      const repeated = action.droppedMediaIds !== undefined;
      pending.draft = { change, content: action.content, repeated };
      if (!repeated) continue;
    }
    const { media, ...fields } = action.content;
    const droppedIds = action.droppedMediaIds ?? [];
    Object.assign(pending.edits, fields);
    if (!media) continue;
    const ids = idsOf(media).filter((mediaId) => !dropped.has(mediaId));
    pending.mediaEdits.push({ ids, droppedIds });
    for (const mediaId of droppedIds) {
      pending.attachments.delete(mediaId);
      dropped.add(mediaId);
    }
  }
  return { ...pending, hiding: hidingOf(changes, pending.edits) };
}

export function idsOf(items: readonly { id: string }[]): string[] {
  return items.map((item) => item.id);
}

/**
 * The record's media once the edits are laid over the server's. What another
 * phone added meanwhile stays, and what it removed stays removed.
 */
export function mediaIdsOf(
  pending: Pending,
  stored: Observation | undefined,
): string[] {
  const storedIds = idsOf(stored?.media ?? []);
  const edited = pending.mediaEdits.reduce(
    (current, { ids, droppedIds }) => [
      ...ids,
      ...current.filter((id) => !ids.includes(id) && !droppedIds.includes(id)),
    ],
    stored ? storedIds : idsOf(pending.draft?.content.media ?? []),
  );
  const { draft } = pending;
  const arrived = stored && !draft?.repeated ? draft?.change : undefined;
  const unsentIds = pending.changes
    .filter((change) => change !== arrived)
    .flatMap((change) => idsOf(attachmentsOf(change.action)));
  const available = edited.filter(
    (id) => storedIds.includes(id) || unsentIds.includes(id),
  );
  return available.length > 0 ? available : storedIds;
}
