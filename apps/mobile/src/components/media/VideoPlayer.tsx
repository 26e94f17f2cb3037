import { Pressable, StyleSheet } from "react-native";
import { useVideo } from "../../platform/playback";
import { Column } from "../layout";
import { PlayerBar } from "./PlayerBar";

type VideoPlayerProps = { uri: string; durationS: number | null };

/** Fills its parent, which must have a height. */
export function VideoPlayer({ uri, durationS }: VideoPlayerProps) {
  const { picture, ...playback } = useVideo(uri);
  return (
    <Column fill style={styles.player}>
      {/* The bar's button does the same, and is the one that screen readers meet. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={playback.toggle}
        style={styles.picture}
      >
        {picture}
      </Pressable>
      <PlayerBar kind="video" playback={playback} durationS={durationS} />
    </Column>
  );
}

const styles = StyleSheet.create({
  player: { alignSelf: "stretch" },
  picture: { flex: 1, backgroundColor: "black" },
});
