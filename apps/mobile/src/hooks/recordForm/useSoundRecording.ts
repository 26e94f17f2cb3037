import { limits } from "@deulpan/domain";
import { useEffect, useRef, useState } from "react";
import type { PickedFile } from "../../platform/capture";
import {
  startRecording,
  type Recording,
  type RecordingProgress,
} from "../../platform/playback";

type SoundRecording = {
  /** Null while nothing is being recorded. */
  progress: RecordingProgress | null;
  start(): void;
  stop(): void;
};

/** `deliver` is handed the sound, or the failure, once the recording ends. */
export function useSoundRecording(
  deliver: (source: () => Promise<PickedFile[]>) => void,
): SoundRecording {
  const [progress, setProgress] = useState<RecordingProgress | null>(null);
  const running = useRef<Promise<Recording>>(null);

  function stop(): void {
    const recording = running.current;
    if (!recording) return;
    running.current = null;
    setProgress(null);
    deliver(async () => [await (await recording).stop()]);
  }

  function start(): void {
    if (running.current) return;
    running.current = startRecording((latest) => {
      if (latest.interrupted || latest.seconds >= limits.clipSeconds.audio)
        stop();
      else if (running.current) setProgress(latest);
    });
    running.current.catch(stop);
  }

  // Never leave the microphone on.
  useEffect(
    () => () => {
      running.current?.then((recording) => recording.stop()).catch(() => {});
    },
    [],
  );

  return { progress, start, stop };
}
