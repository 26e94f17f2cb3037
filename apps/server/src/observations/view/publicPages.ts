import type { Page } from "@deulpan/domain";
import { LruMap } from "toad-cache";
import { canSee } from "../store";
import {
  readJoinedRows,
  readVersionRows,
  type JoinedRow,
  type VersionRow,
} from "./joinedRows";
import { showRows, type Showing } from "./showRecords";

const KEPT_RECORDS = 2000;
const COMMA = Buffer.from(",");

type Written = { row: JoinedRow; json: Buffer };

/**
 * Writes pages of public records as JSON, and keeps each record's part for the
 * next. Nothing has to announce a change: every page asks the database for its
 * records' versions, so an edit or a rename on any instance shows at once.
 */
export function createPublicPages(showing: Showing) {
  const kept = new LruMap<Written>(KEPT_RECORDS);

  return async function publicPage(
    { items: seqs, nextCursor }: Page<number>,
    viewerId: string | null,
  ): Promise<Buffer> {
    const parts = new Map<number, Buffer>();
    const known = seqs.filter((seq) => kept.get(seq));
    for (const version of await readVersionRows(showing.db, known)) {
      const written = kept.get(version.seq);
      if (written && isAt(written.row, version))
        parts.set(version.seq, written.json);
    }

    const missing = seqs.filter((seq) => !parts.has(seq));
    for (const written of await write(showing, missing, viewerId)) {
      parts.set(written.row.seq, written.json);
      if (looksAlikeToAll(written.row)) kept.set(written.row.seq, written);
    }

    const items = seqs.flatMap((seq) => parts.get(seq) ?? []);
    return Buffer.concat([
      Buffer.from('{"items":['),
      ...items.flatMap((item) => [COMMA, item]).slice(1),
      Buffer.from(`],"nextCursor":${JSON.stringify(nextCursor)}}`),
    ]);
  };
}

async function write(
  showing: Showing,
  seqs: number[],
  viewerId: string | null,
): Promise<Written[]> {
  const rows = (await readJoinedRows(showing.db, seqs)).filter((row) =>
    canSee(row, null),
  );
  const shown = await showRows(showing, rows, { viewerId, inPublicList: true });
  return rows.map((row, i) => ({
    row,
    json: Buffer.from(JSON.stringify(shown[i])),
  }));
}

function isAt(row: JoinedRow, version: VersionRow): boolean {
  const columns = Object.keys(version) as (keyof VersionRow)[];
  return columns.every((column) => row[column] === version[column]);
}

/** Which of a record's missions are named depends on who looks. */
function looksAlikeToAll({ tags }: JoinedRow): boolean {
  return tags === "[]";
}
