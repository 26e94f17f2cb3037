import { screen, waitFor } from "@testing-library/react-native";
import {
  openApp,
  press,
  saveDraft,
  setUpViewingApp,
  signIn,
  switchLink,
} from "./viewingDriver";
import { files } from "../../platform/files";
import { backend } from "./mockServer";

setUpViewingApp();

const sent = (count) =>
  waitFor(() => expect(backend.records).toHaveLength(count));

test("Clear leaves a waiting draft's file, and the draft is still sent", async () => {
  await signIn();
  await switchLink("none");
  const fileName = await saveDraft();
  await openApp();
  await press("Settings");
  await screen.findByText("1 MB");
  await press("Clear");
  await screen.findByText("Cleared");

  expect(screen.getByText("1 MB")).toBeOnTheScreen();
  expect(await files.size(fileName)).toBe(1024 * 1024);
  await switchLink("wifi");
  await sent(1);
});

test("with video on Wi-Fi only, a photo goes over mobile data and a video waits until that is turned off", async () => {
  await signIn();
  await switchLink("none");
  await saveDraft({ note: "Video" }, "video");
  await saveDraft({ note: "Photo" });
  await openApp();
  await press("Settings");
  await press("Send video on Wi-Fi only");
  await press("Back");

  await switchLink("cellular");
  await screen.findByText("1 with video waiting for Wi-Fi");
  expect(backend.records).toMatchObject([{ note: "Photo" }]);

  await press("Settings");
  await press("Send video on Wi-Fi only");
  await sent(2);
});
