import { act, screen } from "@testing-library/react-native";
import { disk, gps, microphone, picker, radio } from "../../../test/phone";
import { photoShot } from "../../../test/shots";
import { files } from "../../platform/files";
import { api } from "../../store/api";
import { serverApi } from "../../store/serverApi";
import { store } from "../../store/store";
import {
  attach,
  choose,
  describeFind,
  dropPin,
  fillMinimum,
  gone,
  openForm,
  ownRecords,
  press,
  reportFix,
  route,
  save,
  SEOUL,
  settle,
  synced,
  type,
  runSignedInApp,
} from "./formDriver";

const JEJU = { lat: 33.3617, lng: 126.5292 };

runSignedInApp();
afterEach(() => jest.restoreAllMocks());

describe("saving", () => {
  test("names each missing or invalid field, and stores nothing until they are mended", async () => {
    await openForm();
    await type("Count", "2.5");
    await type("Note", "숲".repeat(2001));
    await press("Save");
    for (const message of [
      "Add a photo, video or sound",
      "Choose a taxon group",
      "Choose a habitat",
      "Drop a pin where you saw it",
      /^Count must be a whole number/,
      /^A note holds at most 2000/,
    ])
      expect(await screen.findByText(message)).toBeVisible();
    expect(ownRecords()).toEqual([]);

    await fillMinimum();
    await type("Count", "12");
    await type("Note", "숲".repeat(2000).normalize("NFD"));
    await gone("Drop a pin where you saw it");
    await press("Private");
    expect(await save()).toMatchObject({
      count: 12,
      note: "숲".repeat(2000),
      visibility: "private",
    });
    expect(route()).toBe("Record");
  });

  test("on a full disk is an error, and the form stays", async () => {
    await openForm();
    await fillMinimum();
    disk.full = true;
    await press("Save");
    expect(
      await screen.findByText(/^Could not write to this device/),
    ).toBeVisible();
    expect(screen.queryByText("Saved")).toBeNull();
    expect(ownRecords()).toEqual([]);

    disk.full = false;
    expect((await save()).media).toHaveLength(1);
  });

  test("and next keeps the habitat, and starts another record", async () => {
    await openForm();
    await fillMinimum();
    await type("Note", "first");
    await press("Save and next");
    await screen.findByLabelText("Take a photo");
    await attach("Camera", await photoShot());
    await choose("Taxon group", "plant");
    await save();
    expect(ownRecords()).toHaveLength(2);
    expect(
      ownRecords().find(({ taxonGroup }) => taxonGroup === "plant"),
    ).toMatchObject({ habitat: "wetland", note: "" });
  });

  test("and next keeps the missions, for each later find that fits them", async () => {
    const mission = await api.missions.create({
      title: "Birds",
      taxonGroups: ["bird"],
      startDate: "2020-01-01",
    });
    await act(
      async () =>
        void store.dispatch(serverApi.util.invalidateTags(["Missions"])),
    );
    await openForm();
    await fillMinimum();
    await press("Birds");
    for (const group of ["plant", "bird"]) {
      await press("Save and next");
      await screen.findByLabelText("Take a photo");
      await attach("Camera", await photoShot());
      await choose("Taxon group", group);
    }
    await save();
    await synced();
    expect(
      ownRecords()
        .map(({ taxonGroup, missionIds }) => [taxonGroup, missionIds])
        .sort(),
    ).toEqual([
      ["bird", [mission.id]],
      ["bird", [mission.id]],
      ["plant", []],
    ]);
  });

  test("a species sets its group, and another group clears it", async () => {
    await openForm();
    await press(/^Species: /);
    await type("Korean or scientific name", "직박구리");
    await press(/^직박구리/);
    await press("Save");
    await screen.findByText("Choose a habitat");
    expect(screen.queryByText("Choose a taxon group")).toBeNull();
    expect(screen.getByLabelText("Species: 직박구리")).toBeVisible();
    await choose("Taxon group", "insect");
    expect(screen.getByLabelText("Species: Unknown")).toBeVisible();
  });
});

describe("the place", () => {
  test("is the sharpest fresh fix, with its accuracy shown", async () => {
    gps.cached = { ...JEJU, accuracyM: 3, ageMs: 20 * 60_000 };
    await openForm();
    expect(screen.getByText(/^Waiting for GPS/)).toBeVisible();
    for (const accuracyM of [800, 40, 8, 25]) await reportFix(accuracyM);
    expect(screen.getByText(/^GPS · ±8 m/)).toBeVisible();
  });

  test("and time of last month's Jeju photo stay when a shot from Seoul becomes the cover", async () => {
    await openForm();
    await attach(
      "Gallery",
      await photoShot({ taken: "2026:05:01 06:30:00", place: JEJU }),
    );
    await fillMinimum();
    await press("Move Photo 2 earlier");
    expect(await save()).toMatchObject({
      ...JEJU,
      observedAt: "2026-05-01T06:30:00+09:00",
    });
  });

  test("of an old photo without one is asked for, never taken from the GPS", async () => {
    await openForm();
    await reportFix();
    await attach(
      "Gallery",
      await photoShot({
        taken: "2026:05:01 06:30:00",
        place: { lat: 0, lng: 0 },
      }),
    );
    await describeFind();
    await press("Save");
    expect(
      await screen.findByText("Drop a pin where you saw it"),
    ).toBeVisible();
    await press("It was where I am now");
    expect(await save()).toMatchObject({ ...SEOUL, accuracyM: 8 });
  });

  test("can be pinned in airplane mode with location denied", async () => {
    act(() => radio.switchTo("none"));
    gps.granted = false;
    await openForm();
    expect(await screen.findByText("Drop a pin")).toBeVisible();
    await dropPin(JEJU);
    await attach("Camera", await photoShot());
    await describeFind();
    expect(
      screen.getByText(/^The weather could not be looked up/),
    ).toBeVisible();
    expect(await save()).toMatchObject({
      ...JEJU,
      accuracyM: null,
      weather: null,
    });
  });

  test("that the observer pinned outranks a later fix, and abroad it warns but saves", async () => {
    await openForm();
    await dropPin({ lat: 48.85, lng: 2.35 });
    await fillMinimum();
    expect(screen.getByText("Outside Korea")).toBeVisible();
    expect(await save()).toMatchObject({ lat: 48.85, lng: 2.35 });
  });
});

test("the observer's date and time replace the photo's, at its offset", async () => {
  await openForm();
  await attach(
    "Gallery",
    await photoShot({ taken: "2026:05:01 06:30:00", place: JEJU }),
  );
  await describeFind();
  await press("Time: 1 May 2026, 06:30");
  await press("3 May 2026");
  await choose("Hour", "23");
  expect((await save()).observedAt).toBe("2026-05-03T23:30:00+09:00");
});

describe("the weather", () => {
  test("of the stand-in is a sample until it is confirmed", async () => {
    await openForm();
    await fillMinimum();
    await screen.findByText(/^A sample reading/);
    await press("Save and next");
    await screen.findByLabelText("Take a photo");
    expect(ownRecords()[0].weather).toEqual({
      condition: "clear",
      tempC: 20,
      source: "stand_in",
    });

    await fillMinimum();
    await press("Confirm");
    await save();
    expect(ownRecords().map(({ weather }) => weather.source)).toContain(
      "observer",
    );
  });

  test("that the observer set outranks a lookup that answers later", async () => {
    let answer;
    jest
      .spyOn(api.weather, "at")
      .mockReturnValue(new Promise((resolve) => (answer = resolve)));
    await openForm();
    await fillMinimum();
    await choose("Weather", "snow");
    await type("Temperature (°C)", "-3,5");
    await act(async () =>
      answer({ condition: "clear", tempC: 20, source: "provider" }),
    );
    expect((await save()).weather).toEqual({
      condition: "snow",
      tempC: -3.5,
      source: "observer",
    });
  });
});

describe("media", () => {
  test("a bad file and an eleventh are refused by name, and the rest stay", async () => {
    await openForm();
    const good = await photoShot();
    await attach(
      "Gallery",
      { ...good, name: "empty.jpg", bytes: Buffer.alloc(0) },
      ...Array(10).fill(good),
      { ...good, name: "extra.jpg" },
    );
    expect(screen.getByText("empty.jpg: The file is empty")).toBeVisible();
    expect(
      screen.getByText(/^extra.jpg: A record holds at most 10/),
    ).toBeVisible();
    expect(screen.getAllByLabelText(/^Photo \d+$/)).toHaveLength(10);
    expect(screen.getByLabelText("Camera")).toBeDisabled();
  });

  test("a call ends a recording, and what was recorded is kept", async () => {
    await openForm();
    await press("Sound");
    await settle();
    act(() => microphone.advance(7));
    act(() => microphone.pause());
    expect(await screen.findByText("Sound 0:07")).toBeVisible();
  });

  test("a denied camera or microphone says what to do", async () => {
    picker.cameraGranted = microphone.granted = false;
    await openForm();
    await press("Camera");
    expect(await screen.findByText(/^The camera is not allowed/)).toBeVisible();
    await press("Sound");
    expect(
      await screen.findByText(/^The microphone is not allowed/),
    ).toBeVisible();
  });

  test("a recording stops by itself at two minutes, and keeps its length", async () => {
    await openForm();
    await reportFix();
    await press("Sound");
    await settle();
    act(() => microphone.advance(61));
    expect(screen.getByText("1:01 / 2:00")).toBeVisible();
    act(() => microphone.advance(120.1));
    await screen.findByLabelText("Sound 1");
    expect(microphone.recordingAllowedIOS).toBe(false);
    await describeFind();
    expect((await save()).media).toMatchObject([
      { kind: "audio", durationS: 120.1 },
    ]);
  });

  test("a vanished file is named and blocks Save until it is removed", async () => {
    await openForm();
    await fillMinimum();
    const [first] = await files.list();
    await attach("Camera", await photoShot());
    await files.remove(first);
    await press("Save");
    expect(
      await screen.findByText("Photo 1: A file is no longer on this device"),
    ).toBeVisible();
    expect(ownRecords()).toEqual([]);
    await press("Remove");
    expect((await save()).media).toHaveLength(1);
  });
});
