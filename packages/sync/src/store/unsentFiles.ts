import type { KeyValueStore } from "../ports";
import { attachmentsOf, changeSchema } from "./change";
import { formSchema } from "./forms";
import { parseKey } from "./keys";
import { decode } from "./values";

type UnsentFiles = {
  names: Set<string>;
  /** False when a value cannot be read, so that any file at all might be its. */
  complete: boolean;
};

function fileNamesIn(key: string, text: string): string[] | undefined {
  const { area, known } = parseKey(key);
  if (!known) return undefined;
  if (area === "form") return decode(formSchema, text)?.fileNames;
  const change = decode(changeSchema, text);
  return change
    ? attachmentsOf(change.action).map((item) => item.fileName)
    : undefined;
}

/** The files that drafts and forms use. Read from the store, since another runtime may have added some. */
export async function readUnsentFiles(
  storage: KeyValueStore,
  ofAccount: (accountId: string) => boolean = () => true,
): Promise<UnsentFiles> {
  const keys = (await storage.keys()).filter((key) => {
    const { area, accountId } = parseKey(key);
    return (area === "outbox" || area === "form") && ofAccount(accountId);
  });
  const texts = await Promise.all(keys.map((key) => storage.get(key)));

  const unsent: UnsentFiles = { names: new Set(), complete: true };
  for (const [index, text] of texts.entries()) {
    // A form that went meanwhile may have become a draft that the listing missed.
    if (text === null) return readUnsentFiles(storage, ofAccount);
    const names = fileNamesIn(keys[index], text);
    if (!names) unsent.complete = false;
    names?.forEach((name) => unsent.names.add(name));
  }
  return unsent;
}
