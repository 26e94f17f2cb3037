import {
  Audio,
  type AVPlaybackStatus,
  type AVPlaybackStatusToSet,
} from "expo-av";
import { useCallback, useEffect, useRef, useState } from "react";

export const PROGRESS_MS = 200;

type Progress = { playing: boolean; positionS: number; failed: boolean };

export type Playback = Progress & { toggle(): void; pause(): void };

const AT_REST: Progress = { playing: false, positionS: 0, failed: false };

// Starting one clip pauses whichever was playing.
let pauseOther: (() => void) | undefined;

/** What a sound and a video share. `command` loads the clip if need be; keep it stable for one clip. */
export function usePlayback(
  command: (status: AVPlaybackStatusToSet) => Promise<unknown>,
): { playback: Playback; onStatus(status: AVPlaybackStatus): void } {
  const [progress, setProgress] = useState(AT_REST);
  const playing = useRef(false);
  const finished = useRef(false);

  const update = useCallback((changes: Partial<Progress>) => {
    playing.current = changes.playing ?? playing.current;
    setProgress((current) => ({ ...current, ...changes }));
  }, []);

  useEffect(() => () => update(AT_REST), [command, update]);

  const onStatus = useCallback(
    (status: AVPlaybackStatus) => {
      if (!status.isLoaded) {
        if (status.error) update({ ...AT_REST, failed: true });
      } else if (status.didJustFinish) {
        finished.current = true;
        update(AT_REST);
      } else if (!finished.current) {
        update({ positionS: status.positionMillis / 1000 });
      }
    },
    [update],
  );

  const pause = useCallback(() => {
    if (!playing.current) return;
    update({ playing: false });
    command({ shouldPlay: false }).catch(() => {});
  }, [command, update]);

  async function play(): Promise<void> {
    pauseOther?.();
    pauseOther = pause;
    update({ playing: true, failed: false });
    const rewind = finished.current && { positionMillis: 0 };
    finished.current = false;
    try {
      // A tap on Play should be heard, though a birder's phone is set to silent.
      await Audio.setAudioModeAsync({ playsInSilentModeIOS: true });
      await command({ shouldPlay: true, ...rewind });
    } catch {
      // A pause while the clip loads also ends here.
      if (playing.current) update({ ...AT_REST, failed: true });
    }
  }

  const toggle = (): void => (playing.current ? pause() : void play());
  return { playback: { ...progress, toggle, pause }, onStatus };
}
