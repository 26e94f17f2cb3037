import { useState } from "react";
import { StyleSheet, View } from "react-native";
import type { ShownMedia } from "./mediaSources";
import { NotCached } from "./NotCached";
import { Photo } from "./Photo";

type FullPhotoProps = { media: ShownMedia };

/** The whole photo, uncropped. When only a thumbnail can be had, it says so. */
export function FullPhoto({ media }: FullPhotoProps) {
  const [shown, setShown] = useState(true);
  return (
    <View style={styles.frame}>
      <Photo media={media} size="full" fit="contain" onSettled={setShown} />
      {!shown && <NotCached kind="photo" />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: "flex-end" },
});
