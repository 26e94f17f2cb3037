import type { Change, EditedFields } from "./change";

/** The least of a record's edits that keeps it, or its place, from others. */
export type Hiding = {
  fields: Pick<EditedFields, "visibility" | "speciesId" | "taxonGroup">;
  /** Of the change that asked for it. */
  order: number;
};

export function hidingOf(
  changes: Change[],
  { visibility, species, speciesId, taxonGroup }: EditedFields,
): Hiding | null {
  function lastOrderOf(field: keyof EditedFields): number {
    const setting = changes.filter(
      ({ action }) => action.kind !== "delete" && field in action.content,
    );
    return setting[setting.length - 1].order;
  }

  if (visibility === "private")
    return { fields: { visibility }, order: lastOrderOf("visibility") };
  return species?.protectionGrade
    ? { fields: { speciesId, taxonGroup }, order: lastOrderOf("species") }
    : null;
}
