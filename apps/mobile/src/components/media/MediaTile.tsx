import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useTheme } from "../../hooks";
import { Icon, Text } from "../base";
import { clipTime } from "./clipTime";
import type { ShownMedia } from "./mediaSources";
import { Photo } from "./Photo";

const clipIcons = {
  video: "videocam-outline",
  audio: "musical-notes-outline",
} as const;

type MediaTileProps = {
  media: ShownMedia;
  size: "small" | "row";
  /** Gives the tile its size. */
  style: StyleProp<ViewStyle>;
  /** Drawn over the picture. */
  children?: ReactNode;
};

/** A photo's thumbnail, or a clip's kind and length. It never loads a clip or a full photo from the server. */
export function MediaTile({ media, size, style, children }: MediaTileProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const small = size === "small";
  return (
    <View style={[styles.tile, { backgroundColor: colors.placeholder }, style]}>
      {media.kind === "photo" ? (
        <Photo media={media} size={size} />
      ) : (
        <>
          <Icon
            name={clipIcons[media.kind]}
            size={small ? 24 : 36}
            color="text"
          />
          <Text variant={small ? "caption" : "strong"} numberOfLines={1}>
            {!small && `${t(`terms.mediaKind.${media.kind}`)} `}
            {media.durationS !== null && clipTime(media.durationS)}
          </Text>
        </>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
