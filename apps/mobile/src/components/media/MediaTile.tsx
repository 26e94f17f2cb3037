import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useTheme } from "../../hooks";
import { ClipCover } from "./ClipCover";
import type { ShownMedia } from "./mediaSources";
import { Photo } from "./Photo";

type MediaTileProps = {
  media: ShownMedia;
  size: "small" | "row";
  /** Gives the tile its size. */
  style: StyleProp<ViewStyle>;
  /** Drawn over the picture. */
  children?: ReactNode;
};

/** A photo's thumbnail, or a clip's cover. It never loads a clip or a full photo from the server. */
export function MediaTile({ media, size, style, children }: MediaTileProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.placeholder }, style]}>
      {media.kind === "photo" ? (
        <Photo media={media} size={size} />
      ) : (
        <ClipCover media={media} small={size === "small"} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
