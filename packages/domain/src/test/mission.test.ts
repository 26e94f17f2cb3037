import { buildFields, buildMission } from "../../fixtures";
import { newMissionSchema } from "../mission";
import {
  brokenMissionRule,
  canMoveMission,
  newTagRefusal,
} from "../missionRules";

const find = { ...buildFields(), regionCode: "48740" };

function outline(...corners: [number, number][]) {
  return corners.map(([lat, lng]) => ({ lat, lng }));
}

function problemWith(fields: object) {
  const mission = { title: "Survey", startDate: "2026-05-01", ...fields };
  return newMissionSchema.safeParse(mission).error?.issues[0].message;
}

test.each([
  [{ startDate: "2026-05-01", endDate: "2026-05-01" }, null],
  [{ endDate: "2026-04-30" }, "outside_dates"],
  [{ startDate: "2026-05-02" }, "outside_dates"],
  [{ taxonGroups: ["plant", "insect"] }, null],
  [{ taxonGroups: ["plant"] }, "wrong_taxon_group"],
  [{ areaRegionCodes: ["48"] }, null],
  [{ areaRegionCodes: ["11", "48730"] }, "outside_area"],
  [{ areaPolygon: outline([35, 128], [36, 128], [36, 129], [35, 129]) }, null],
  [{ areaPolygon: outline([35.553, 128.413], [36, 128], [36, 129]) }, null],
  [{ areaPolygon: outline([36, 128], [36, 129], [37, 129]) }, "outside_area"],
])("an insect found at 00:30 on 1 May, under %j, gives %s", (rules, broken) => {
  expect(brokenMissionRule(buildMission(rules as object), find)).toBe(broken);
});

test("a new tag needs an open mission, a participant and a public record", () => {
  const open = buildMission();
  expect(newTagRefusal(open, find, true)).toBeNull();
  expect(newTagRefusal(open, find, false)).toBe("not_participant");
  expect(newTagRefusal(open, { ...find, visibility: "private" }, true)).toBe(
    "private_record",
  );
  expect(newTagRefusal(buildMission({ state: "closed" }), find, true)).toBe(
    "mission_not_open",
  );
});

test("a mission goes from draft to open to closed, and never back", () => {
  expect(canMoveMission("draft", "open")).toBe(true);
  expect(canMoveMission("open", "closed")).toBe(true);
  expect(canMoveMission("closed", "closed")).toBe(true);
  expect(canMoveMission("draft", "closed")).toBe(false);
  expect(canMoveMission("open", "draft")).toBe(false);
  expect(canMoveMission("closed", "open")).toBe(false);
});

test("an outline may be concave, or end on its first corner", () => {
  const arrow = outline([0, 0], [2, 1], [0, 2], [1, 1]);
  expect(problemWith({ areaPolygon: arrow })).toBeUndefined();
  expect(problemWith({ areaPolygon: [...arrow, arrow[0]] })).toBeUndefined();
});

test.each([
  [
    "a bow tie",
    outline([0, 0], [2, 2], [0, 2], [2, 0]),
    "polygonCrossesItself",
  ],
  [
    "a bow tie with a corner on the crossing",
    outline([0, 0], [1, 1], [2, 2], [0, 2], [2, 0]),
    "polygonCrossesItself",
  ],
  ["a straight line", outline([0, 0], [1, 1], [2, 2]), "polygonCrossesItself"],
  ["one spot", outline([1, 1], [1, 1], [1, 1]), "polygonSize"],
  ["two corners", outline([0, 0], [1, 1]), "polygonSize"],
])("%s is refused as an area", (_name, areaPolygon, expected) => {
  expect(problemWith({ areaPolygon })).toBe(expected);
});

test("a mission may last one day, but not end before it starts", () => {
  expect(problemWith({ endDate: "2026-05-01" })).toBeUndefined();
  expect(problemWith({ endDate: "2026-04-30" })).toBe("endBeforeStart");
});
