import type { Observation, SpeciesName } from "@deulpan/domain";
import { toPerson } from "../../accounts";
import type { Db } from "../../db";
import type { MediaLibrary } from "../../media";
import {
  absenceOf,
  canSee,
  fromRow,
  narrowsPlace,
  publicPlaceOf,
  type StoredRecord,
} from "../store";
import { readJoinedRows, type JoinedRow } from "./joinedRows";
import { missionLabels, type MissionLabel } from "./missionLabels";

export type Showing = { db: Db; media: MediaLibrary };

/** In a public list an owner sees their record at the same place as everyone, so it agrees with the map. */
export type Viewing = { viewerId: string | null; inPublicList: boolean };

/** The records that this viewer may see, as the API gives them, in the order asked for. */
export async function showRecords(
  { db, media }: Showing,
  seqs: number[],
  viewing: Viewing,
): Promise<Observation[]> {
  if (seqs.length === 0) return [];
  const { viewerId, inPublicList } = viewing;
  const rows = await readJoinedRows(db, seqs);
  const found = rows
    .filter((row) => canSee(row, inPublicList ? null : viewerId))
    .sort((a, b) => seqs.indexOf(a.seq) - seqs.indexOf(b.seq))
    .map((row) => ({ row, record: fromRow(row) }));
  const labels = await missionLabels(
    db,
    found.flatMap(({ record }) => record.tags.map((tag) => tag.missionId)),
    viewerId,
  );
  return found.map(({ row, record }) =>
    present(record, viewing, {
      owner: toPerson({
        id: row.ownerId,
        displayName: row.displayName,
        avatarMediaId: row.avatarMediaId,
      }),
      species: speciesOf(row),
      media: record.media.map((item) =>
        media.view(item, { signed: record.visibility === "private" }),
      ),
      missions: missionsOf(record, labels, viewerId),
    }),
  );
}

export async function showRecord(
  showing: Showing,
  { seq, id }: StoredRecord,
  viewerId: string | null,
): Promise<Observation> {
  const [shown] = await showRecords(showing, [seq], {
    viewerId,
    inPublicList: false,
  });
  // It was deleted or made private a moment ago.
  if (!shown) throw await absenceOf(showing.db, id, viewerId);
  return shown;
}

function speciesOf(row: JoinedRow): SpeciesName | null {
  if (row.speciesId === null) return null;
  return {
    id: row.speciesId,
    scientificName: row.scientificName!,
    koreanName: row.koreanName!,
    taxonGroup: row.speciesGroup!,
    nationalStatus: row.nationalStatus,
    protectionGrade: row.protectionGrade,
  };
}

function missionsOf(
  record: StoredRecord,
  labels: Map<string, MissionLabel>,
  viewerId: string | null,
): Observation["missions"] {
  return record.tags.flatMap((tag) => {
    const label = labels.get(tag.missionId);
    const isShown =
      record.ownerId === viewerId ||
      (label?.isOpenToViewer && !narrowsPlace(record, tag));
    return label && isShown ? [{ id: tag.missionId, title: label.title }] : [];
  });
}

function present(
  record: StoredRecord,
  { viewerId, inPublicList }: Viewing,
  {
    owner,
    species,
    media,
    missions,
  }: Pick<Observation, "owner" | "species" | "media" | "missions">,
): Observation {
  const isOwn = record.ownerId === viewerId && !inPublicList;
  const place = isOwn ? record : publicPlaceOf(record);
  return {
    id: record.id,
    ownerId: record.ownerId,
    owner,
    media,
    taxonGroup: record.taxonGroup,
    speciesId: record.speciesId,
    species,
    idStatus: record.idStatus,
    habitat: record.habitat,
    count: record.count,
    note: record.note,
    observedAt: record.observedAt,
    lat: place.lat,
    lng: place.lng,
    accuracyM: place.accuracyM,
    regionCode: place.regionCode,
    obscured: record.obscured,
    weather: record.weather,
    missionIds: missions.map((mission) => mission.id),
    missions,
    rejectedMissions: isOwn ? record.rejectedMissions : undefined,
    visibility: record.visibility,
    syncState: "synced",
    createdAt: new Date(record.createdAt).toISOString(),
    updatedAt: new Date(record.updatedAt).toISOString(),
  };
}
