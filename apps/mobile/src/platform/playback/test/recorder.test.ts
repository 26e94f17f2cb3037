import { Platform } from "react-native";
import { startRecording } from "..";
import { foreground, microphone } from "../../../../test/phone";

test("the first recording waits for the permission prompt to leave", async () => {
  if (Platform.OS === "ios") foreground.change("inactive");
  const starting = startRecording(() => {});
  const answered = new Promise(setImmediate).then(() =>
    foreground.change("active"),
  );
  const [recording] = await Promise.all([starting, answered]);
  microphone.advance(3);
  expect(await recording.stop()).toMatchObject({ durationS: 3 });
});

test("one sound is equally loud on both platforms", async () => {
  const onProgress = jest.fn();
  const recording = await startRecording(onProgress);
  microphone.advance(1);
  await recording.stop();
  expect(onProgress.mock.calls).toEqual([
    [{ seconds: 1, loudness: expect.closeTo(0.5), interrupted: false }],
  ]);
});

test.each([
  ["a call", microphone.pause],
  ["another app", () => foreground.change("background")],
])("%s interrupts a recording, which keeps its length", async (_, disturb) => {
  const onProgress = jest.fn();
  const recording = await startRecording(onProgress);
  microphone.advance(7);
  disturb();
  expect(onProgress.mock.lastCall[0].interrupted).toBe(true);
  expect(await recording.stop()).toMatchObject({ durationS: 7 });
});

test("a recorder that cannot start gives the speaker back", async () => {
  microphone.onStatus = () => {};
  await expect(startRecording(() => {})).rejects.toThrow("Only one");
  expect(microphone.recordingAllowedIOS).toBe(false);
});
