import dayjs from "dayjs";
import { expect, makePhoto, test } from "./harness";
import { driveForm } from "./harness/recordForm";

const UPO = { latitude: 35.553, longitude: 128.413, accuracy: 8 };
const month = dayjs().startOf("month");

// The phone keeps this machine's calendar, so that "this month" means the same on both.
test.use({
  geolocation: UPO,
  permissions: ["geolocation", "clipboard-read", "clipboard-write"],
  timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone,
});

async function plantSurvey(organiser, overrides = {}) {
  const { body } = await organiser.post("/missions", {
    title: "Plants this month",
    taxonGroups: ["plant"],
    startDate: month.format("YYYY-MM-DD"),
    endDate: month.endOf("month").format("YYYY-MM-DD"),
    ...overrides,
  });
  return body;
}

async function startRecord(app, group) {
  const form = driveForm(app);
  await app.button("New record").click();
  await form.attach("Camera", {
    name: "find.jpg",
    mimeType: "image/jpeg",
    buffer: await makePhoto(),
  });
  await form.describe(group, "Forest");
  await expect(app.button(/^Place: Changnyeong/)).toBeVisible();
  return form;
}

const tagFor = (app) =>
  app.page.getByRole("checkbox", { name: "Plants this month" });

test("a plant mission is not offered for a bird, and a plant tagged offline raises its count by one", async ({
  app,
  server,
}) => {
  const mission = await plantSurvey(await server.signUp("Organiser"));
  await app.signIn(await server.signUp("Participant"));
  await app.tab("Missions").click();
  await app.button(/^Plants this month/).click();
  const joinedList = app.page.waitForResponse(/tab=joined/);
  await app.button("Join").click();
  await expect(app.text("Open · 2 participants · 0 records")).toBeVisible();
  await joinedList;

  await app.button("Back").click();
  await app.tab("Home").click();
  await app.setOffline(true);
  const form = await startRecord(app, "Bird");
  await expect(app.text(/^None of your missions fits/)).toBeVisible();
  await expect(tagFor(app)).toBeHidden();

  await form.describe("Plant", "Forest");
  await tagFor(app).click();
  await form.save();
  await app.setOffline(false);
  await expect
    .poll(
      async () =>
        (await server.guest.get(`/missions/${mission.id}`)).body.recordCount,
    )
    .toBe(1);

  await app.button("Plants this month").click();
  await expect(app.text("Open · 2 participants · 1 record")).toBeVisible();
  await expect(app.records()).toHaveCount(1);
});

test("once the organiser closes a mission, Join is disabled and it is no longer offered", async ({
  app,
  server,
  newDevice,
}) => {
  const organiser = await server.signUp("Organiser");
  const mission = await plantSurvey(organiser);
  await app.signIn(organiser);
  await app.open(`missions/${mission.id}`);
  await app.button("Close mission").click();
  await app.page
    .getByRole("dialog")
    .getByRole("button", { name: "Close mission" })
    .click();
  await expect(app.text(/^This mission is closed/)).toBeVisible();

  await app.button("Back").click();
  await startRecord(app, "Plant");
  await expect(tagFor(app)).toBeHidden();

  const late = await organiser.record({
    taxonGroup: "plant",
    observedAt: dayjs().format(),
    missionIds: [mission.id],
  });
  expect(late.rejectedMissions).toEqual([
    { missionId: mission.id, reason: "mission_not_open" },
  ]);

  const other = await newDevice();
  await other.signIn(await server.signUp("Latecomer"));
  await other.open(`missions/${mission.id}`);
  await expect(other.button("Join")).toBeDisabled();
});

test("the editor refuses an end before the start, keeps a draft to its organiser, and opens and shares it", async ({
  app,
  server,
}) => {
  await app.signIn(await server.signUp("Organiser"));
  await app.tab("Missions").click();
  await app.button("Create").click();
  await app.field("Title").fill("Upo in winter");
  await app.page.getByRole("checkbox", { name: "Bird" }).click();
  await app.button(/^End date/).click();
  await app.button("Previous month").click();
  await app.button(month.subtract(1, "day").format("D MMM YYYY")).click();
  await app.button("Save").click();
  await expect(
    app.text("The end date must be on or after the start date"),
  ).toBeVisible();

  await app.button("Back").click();
  await app.button("Cancel").click();
  await expect(app.field("Title")).toHaveValue("Upo in winter");

  await app.button("End date: Remove").click();
  await app.button(/^Area on the map/).click();
  const map = app.field("Map");
  for (const [x, y] of [
    [120, 200],
    [260, 200],
    [260, 360],
  ])
    await map.last().click({ position: { x, y }, delay: 400 });
  await app.button("Use this area").click();
  await app.button("Save as draft").click();
  await expect(app.text("Only you can see this draft.")).toBeVisible();
  await expect(app.text("Drawn on the map")).toBeVisible();
  expect((await server.guest.get("/missions")).body.items).toEqual([]);

  await app.button("Edit").click();
  await app.field("Description").fill("Geese and swans");
  await app.button("Save").click();
  await expect(app.text("Mission saved")).toBeVisible();
  await app.button("Open mission").click();
  await app.button("Share").click();
  await expect(app.text("Link copied")).toBeVisible();

  const [mission] = (await server.guest.get("/missions")).body.items;
  expect(mission).toMatchObject({
    title: "Upo in winter",
    description: "Geese and swans",
    taxonGroups: ["bird"],
    endDate: null,
  });
  expect(mission.areaPolygon).toHaveLength(3);
  expect(
    await app.page.evaluate(() => navigator.clipboard.readText()),
  ).toContain(`/m/${mission.id}`);
});

test("the organiser removes a record from the mission, and the count follows", async ({
  app,
  server,
}) => {
  const [organiser, participant] = [
    await server.signUp("Organiser"),
    await server.signUp("Participant"),
  ];
  const mission = await plantSurvey(organiser);
  await participant.post(`/missions/${mission.id}/join`);
  await participant.record({
    taxonGroup: "plant",
    observedAt: dayjs().format(),
    missionIds: [mission.id],
  });

  await app.signIn(organiser);
  await app.open(`missions/${mission.id}`);
  await app.button("Remove from mission").click();
  await app.button("Remove").click();
  await expect(app.text("No records in this mission yet")).toBeVisible();
  await expect(app.text("Open · 2 participants · 0 records")).toBeVisible();
});

test("the wheel scrolls a mission's page past its map, and Refresh brings its count and map up to date", async ({
  app,
  server,
}) => {
  const organiser = await server.signUp("Organiser");
  const { id } = await plantSurvey(organiser, {
    description: "Leaves\n".repeat(30),
  });
  const tag = () =>
    organiser.record({
      taxonGroup: "plant",
      observedAt: dayjs().format(),
      missionIds: [id],
    });
  await tag();

  await app.open(`missions/${id}`);
  await app.button("1 record: Plant").hover();
  await expect(app.text("Plants this month")).not.toBeInViewport();
  await app.page.mouse.wheel(0, -2000);
  await expect(app.text("Plants this month")).toBeInViewport();

  await tag();
  await app.button("Refresh").click();
  await expect(app.text("Open · 1 participant · 2 records")).toBeVisible();
  await expect(app.button("2 records, mostly Plant")).toBeVisible();
});

test("a guest reads missions, and is taken to sign-in to join or create one", async ({
  app,
  server,
}) => {
  await plantSurvey(await server.signUp("Organiser"));
  await app.open("missions");
  await app.button("Create").click();
  await expect(app.field("E-mail")).toBeVisible();
  await app.button("Back").click();

  await app.button(/^Plants this month/).click();
  await app.button("Join").click();
  await expect(app.field("E-mail")).toBeVisible();
});

test("an open mission says so when its dates lie ahead or behind", async ({
  app,
  server,
}) => {
  const organiser = await server.signUp("Organiser");
  const day = (offset) => dayjs().add(offset, "day").format("YYYY-MM-DD");
  for (const [title, offset] of Object.entries({
    Yesterday: -1,
    Today: 0,
    Tomorrow: 1,
  }))
    await plantSurvey(organiser, {
      title,
      startDate: day(offset),
      endDate: day(offset),
    });

  await app.open("missions");
  await expect(app.button(/^Yesterday, Dates passed/)).toBeVisible();
  await expect(app.button(/^Today, Open/)).toBeVisible();
  await expect(app.button(/^Tomorrow, Starts later/)).toBeVisible();
});

test("a save that fails at the foot of the editor scrolls to the reason, and keeps the form", async ({
  app,
  server,
}) => {
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.signIn(await server.signUp("Organiser"));
  await app.open("mission-editor");
  await app.button("Save as draft").click();
  await expect(app.text(/^A title takes/)).toBeInViewport();

  await app.field("Title").fill("Upo in winter");
  await app.setOffline(true);
  await app.button("Save as draft").click();
  await expect(app.text("Cannot connect")).toBeInViewport();
  await expect(app.field("Title")).toHaveValue("Upo in winter");
});
