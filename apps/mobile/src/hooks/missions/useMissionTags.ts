import {
  newTagRefusal,
  type Observation,
  type TaggedFind,
} from "@deulpan/domain";
import { useJoinedMissions } from "./useJoinedMissions";

export type MissionTag = Observation["missions"][number];

export type MissionChoice = {
  /** Whether the field is worth showing. */
  relevant: boolean;
  offered: MissionTag[];
  /** What to save: the chosen ones among those offered. */
  tags: MissionTag[];
};

type MissionTagsInput = {
  /** Null until the group, time and place are known. */
  find: TaggedFind | null;
  chosen: MissionTag[];
  /** Tags that the record already has, which outlive the mission's closing. */
  held: string[];
};

export function useMissionTags({
  find,
  chosen,
  held,
}: MissionTagsInput): MissionChoice {
  const open = useJoinedMissions().filter(
    (mission) => mission.state === "open",
  );
  const fitting = open
    .filter((mission) => find && newTagRefusal(mission, find, true) === null)
    .map(({ id, title }) => ({ id, title }));
  const kept = chosen.filter(
    (tag) => held.includes(tag.id) && !fitting.some(({ id }) => id === tag.id),
  );
  const offered = [...kept, ...fitting];
  return {
    relevant: open.length + offered.length > 0,
    offered,
    tags: chosen.filter((tag) => offered.some(({ id }) => id === tag.id)),
  };
}
