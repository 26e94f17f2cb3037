import { reusedQuery } from "../../db";

/** Records by `seq`, each with its owner's and its species' names. */
export const readJoinedRows = reusedQuery((db, seqs: number[]) =>
  db
    .selectFrom("observations")
    .innerJoin("users", "users.id", "observations.ownerId")
    .leftJoin("species", "species.id", "observations.speciesId")
    .selectAll("observations")
    .select([
      "users.displayName",
      "users.avatarMediaId",
      "species.scientificName",
      "species.koreanName",
      "species.taxonGroup as speciesGroup",
      "species.nationalStatus",
      "species.protectionGrade",
    ])
    .where("observations.seq", "in", seqs),
);

export type JoinedRow = Awaited<ReturnType<typeof readJoinedRows>>[number];
