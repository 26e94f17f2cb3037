import { Audio } from "expo-av";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";
import { CaptureError, type PickedFile } from "../capture";

const TICK_MS = 100;
const SILENCE_DB = -60;
const AWAKE_TAG = "recording";

/** `loudness` runs from 0 to 1, and is null where the device does not measure it. */
export type RecordingProgress = { seconds: number; loudness: number | null };

export type Recording = { stop(): Promise<PickedFile> };

/** Rejects with a `CaptureError` without permission. */
export async function startRecording(
  onProgress: (progress: RecordingProgress) => void,
): Promise<Recording> {
  const { granted } = await Audio.requestPermissionsAsync();
  if (!granted) throw new CaptureError("microphone_denied");
  await Audio.setAudioModeAsync({
    allowsRecordingIOS: true,
    playsInSilentModeIOS: true,
  });

  const madeAt = Date.now();
  let seconds = 0;
  const { recording } = await Audio.Recording.createAsync(
    Audio.RecordingOptionsPresets.HIGH_QUALITY,
    ({ durationMillis, metering, isRecording }) => {
      // Android reports a length of 0 once the recorder has stopped.
      seconds = Math.max(seconds, durationMillis / 1000);
      if (!isRecording) return;
      const loudness =
        metering === undefined ? null : Math.max(0, 1 - metering / SILENCE_DB);
      onProgress({ seconds, loudness });
    },
    TICK_MS,
  );

  // A screen that locks would interrupt the recording.
  activateKeepAwakeAsync(AWAKE_TAG).catch(() => {});

  return {
    async stop() {
      deactivateKeepAwake(AWAKE_TAG).catch(() => {});
      try {
        await recording.stopAndUnloadAsync();
      } finally {
        // While recording is allowed, iOS plays through the earpiece.
        await Audio.setAudioModeAsync({ allowsRecordingIOS: false });
      }
      const uri = recording.getURI();
      if (!uri) throw new CaptureError("capture_failed");
      return {
        uri,
        name: null,
        kind: "audio",
        mimeType: Platform.OS === "web" ? "audio/webm" : "audio/mp4",
        width: null,
        height: null,
        durationS: seconds,
        madeAt,
      };
    },
  };
}
