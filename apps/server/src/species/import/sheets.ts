import { isUtf8 } from "node:buffer";
import { readFile } from "node:fs/promises";
import { parse } from "csv-parse/sync";
import readXlsx from "read-excel-file/node";
import { findHeader, HEADER_WITHIN_ROWS } from "./header";

/** `name` is null for a CSV file. A row's index is its number less one. */
export type Sheet = { name: string | null; rows: string[][] };

export async function readSheets(file: string): Promise<Sheet[]> {
  const bytes = await readFile(file);
  if (bytes.length === 0) throw new Error("the file is empty");
  return /\.xlsx$/i.test(file) ? readWorkbook(bytes) : [readCsv(bytes)];
}

async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  const sheets = await readXlsx(bytes).catch((cause) => {
    throw new Error("it is damaged, or not an Excel workbook", { cause });
  });
  return sheets.map(({ sheet, data }) => ({
    name: tidy(sheet),
    rows: data.map((row) =>
      row.map((cell) => (cell === null ? "" : tidy(String(cell)))),
    ),
  }));
}

function readCsv(bytes: Buffer): Sheet {
  if (!isUtf8(bytes)) {
    throw new Error(
      'it is neither an .xlsx workbook nor UTF-8 text. In Excel, save it as "CSV UTF-8"',
    );
  }
  function rowsOf(delimiter: string, to?: number): string[][] {
    const rows = parse(bytes, {
      bom: true,
      delimiter,
      record_delimiter: ["\r\n", "\n", "\r"],
      relax_column_count: true,
      relax_quotes: true,
      to,
      // A trial with the wrong delimiter may trip over quotes.
      skip_records_with_error: to !== undefined,
    });
    return rows.map((row) => row.map(tidy));
  }
  const delimiter = [",", ";", "\t"].find((candidate) =>
    findHeader(rowsOf(candidate, HEADER_WITHIN_ROWS)),
  );
  return { name: null, rows: delimiter ? rowsOf(delimiter) : [] };
}

/** NFKC also spells full-width letters and the Roman numerals Ⅰ and Ⅱ plainly. */
function tidy(cell: string): string {
  return cell
    .normalize("NFKC")
    .replace(/[\s\p{Cc}\p{Cf}]+/gu, " ")
    .trim();
}
