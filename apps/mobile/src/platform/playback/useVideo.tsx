import { ResizeMode, Video, type AVPlaybackStatusToSet } from "expo-av";
import { useCallback, useRef, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { PROGRESS_MS, usePlayback, type Playback } from "./usePlayback";

/** `picture` fills its parent. */
export function useVideo(uri: string): Playback & { picture: ReactElement } {
  const video = useRef<Video>(null);
  const command = useCallback(
    async (status: AVPlaybackStatusToSet) => {
      const player = video.current;
      // After a lost connection, Play has to load the clip afresh.
      if (status.shouldPlay && !(await player?.getStatusAsync())?.isLoaded)
        await player?.loadAsync({ uri }, status, false);
      else await player?.setStatusAsync(status);
    },
    [uri],
  );
  const { playback, onStatus } = usePlayback(command);

  const picture = (
    <Video
      key={uri}
      ref={video}
      source={{ uri }}
      resizeMode={ResizeMode.CONTAIN}
      progressUpdateIntervalMillis={PROGRESS_MS}
      onPlaybackStatusUpdate={onStatus}
      style={StyleSheet.absoluteFill}
      videoStyle={styles.fill}
    />
  );
  return { ...playback, picture };
}

const styles = StyleSheet.create({ fill: { width: "100%", height: "100%" } });
