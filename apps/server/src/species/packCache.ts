import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { openSpeciesPack, type SpeciesList } from "@deulpan/domain";
import type { Db } from "../db";

// Higher qualities take many seconds over the national list.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };

export type LoadedPack = {
  version: string;
  list: SpeciesList;
  bodies: Record<"br" | "gzip" | "identity", Buffer>;
};

/** The stored pack, opened and compressed once a version. Another process may import, so each call checks the version. */
export function createPackCache(db: Db): () => Promise<LoadedPack> {
  let cached: { version: string; pack: Promise<LoadedPack> } | undefined;

  return async function currentPack() {
    const { version } = await db
      .selectFrom("speciesList")
      .select("version")
      .executeTakeFirstOrThrow();
    if (cached?.version !== version) {
      const pack = loadPack(db).catch((error) => {
        cached = undefined;
        throw error;
      });
      cached = { version, pack };
    }
    return cached.pack;
  };
}

async function loadPack(db: Db): Promise<LoadedPack> {
  const { version, pack } = await db
    .selectFrom("speciesList")
    .select(["version", "pack"])
    .executeTakeFirstOrThrow();
  const identity = Buffer.from(pack);
  const [br, gzipped] = await Promise.all([
    promisify(brotliCompress)(identity, BROTLI),
    promisify(gzip)(identity),
  ]);
  return {
    version,
    list: openSpeciesPack(pack),
    bodies: { br, gzip: gzipped, identity },
  };
}
