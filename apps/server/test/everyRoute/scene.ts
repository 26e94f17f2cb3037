import { newMission, species } from "../community";

export const recordKinds = ["public", "private", "protected"];

export const truePlace = { lat: 35.553217, lng: 128.413987 };
export const NOTE = "By the third willow";

/**
 * One owner's record, with their comment, a stranger's suggestion and a tag on
 * the owner's mission. All were made while it was public.
 */
export async function setScene(server, kind: string) {
  const [owner, stranger] = await Promise.all([
    server.signUp("Owner"),
    server.signUp("Stranger"),
  ]);
  const mission = await newMission(owner, { areaRegionCodes: ["48740"] });
  const record = await owner.record({
    ...truePlace,
    note: NOTE,
    missionIds: [mission.id],
    speciesId: kind === "protected" ? species.spoonbill : null,
  });
  const path = `/observations/${record.id}`;
  const comment = await owner.post(`${path}/comments`, { text: NOTE });
  const suggestion = await stranger.post(`${path}/suggestions`, {
    speciesId: species.tit,
  });
  if (kind === "private") await owner.patch(path, { visibility: "private" });

  return {
    guest: server.guest,
    stranger,
    owner,
    record,
    /** What stands for `{id}` in a route, by the route's first part. */
    ids: {
      observations: record.id,
      r: record.id,
      media: record.media[0].id,
      comments: comment.body.id,
      suggestions: suggestion.body.id,
      missions: mission.id,
      m: mission.id,
      users: owner.id,
      species: species.spoonbill,
    },
  };
}
