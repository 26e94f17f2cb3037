import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { gps, picker } from "../../../test/phone";
import { photoShot } from "../../../test/shots";
import { navigationRef } from "../../navigation/resumeForm";
import { files } from "../../platform/files";
import { currentNotebook } from "../../store/notebook";
import {
  attach,
  describeFind,
  fillMinimum,
  goBack,
  killAndRelaunch,
  openForm,
  ownRecords,
  press,
  reportFix,
  route,
  save,
  SEOUL,
  settle,
  type,
  runSignedInApp,
} from "./formDriver";

const RESTORED = "You had not saved this yet.";

runSignedInApp();
afterEach(() => jest.restoreAllMocks());

test("a form left unsaved is not sent, is offered again, and goes with its files on Discard", async () => {
  await openForm();
  await fillMinimum();
  await attach("Camera", await photoShot());
  await press("Remove Photo 2");
  await goBack();
  expect(gps.watchers.size).toBe(0);
  await act(() => currentNotebook().syncNow());
  expect(ownRecords()).toEqual([]);

  await openForm();
  expect(screen.getByText(RESTORED)).toBeVisible();
  expect(screen.getByLabelText("Photo 1")).toBeVisible();
  await press("Start over");
  await press("Discard");
  await screen.findByLabelText("Take a photo");
  expect(await files.list()).toEqual([]);
});

test("a form that only the GPS and the weather filled, or that was saved, is not offered again", async () => {
  await openForm();
  await reportFix();
  await screen.findByText(/^A sample reading/);
  await press("Camera");
  await goBack();
  await openForm();
  expect(screen.queryByText(RESTORED)).toBeNull();

  await fillMinimum();
  await save();
  await killAndRelaunch();
  await settle();
  expect(route()).toBe("Home");
  await openForm();
  expect(screen.queryByText(RESTORED)).toBeNull();
});

test("after a kill behind the camera the form returns, with the shot where the system kept it", async () => {
  await openForm();
  await fillMinimum();
  await type("Note", "갈대밭");
  picker.pending = [await photoShot()];
  // The observer has walked on since.
  gps.cached = { lat: 37.6, lng: 127, accuracyM: 4 };
  await killAndRelaunch();

  expect(await screen.findByDisplayValue("갈대밭")).toBeVisible();
  const photos = Platform.OS === "android" ? 2 : 1;
  await screen.findByLabelText(`Photo ${photos}`);
  const record = await save();
  expect(record).toMatchObject({
    ...SEOUL,
    note: "갈대밭",
    habitat: "wetland",
  });
  expect(record.media).toHaveLength(photos);
});

test("Hangul in mid-composition is left as typed while autosave and GPS fire", async () => {
  await openForm();
  const input = screen.getByLabelText("Note");
  for (const [step, text] of [
    "작은 ㅅ 옆 ",
    "작은 수 옆 ",
    "작은 숲 옆 ",
  ].entries()) {
    await type("Note", text);
    await reportFix(30 - step);
    expect(screen.getByLabelText("Note")).toBe(input);
    expect(input).toHaveDisplayValue(text, { normalizer: (shown) => shown });
  }
  expect(input.props.maxLength).toBeUndefined();
  expect((await currentNotebook().forms.load("new")).values.note).toBe(
    "작은 숲 옆 ",
  );
});

test("a stored form that cannot be read is not taken for a blank one", async () => {
  await openForm();
  await describeFind();
  await type("Note", "kept");
  await goBack();

  const read = jest
    .spyOn(AsyncStorage, "getItem")
    .mockRejectedValue(new Error("I/O error"));
  act(() => navigationRef.navigate("RecordForm"));
  expect(
    await screen.findByText(/^Your unsaved form could not be read/),
  ).toBeVisible();
  read.mockRestore();
  await press("Retry");
  await waitFor(() => expect(screen.getByDisplayValue("kept")).toBeVisible());
});
