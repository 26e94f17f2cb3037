import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { RADIUS, space } from "../../constants";
import { useTheme } from "../../hooks";
import { Icon, Text } from "../base";
import { Column } from "../layout";
import { clipTime } from "./clipTime";
import type { ShownMedia } from "./mediaSources";
import { useVideoStill } from "./useVideoStill";

export const SOUND_ICON = "volume-medium-outline";

type ClipCoverProps = { media: ShownMedia; small: boolean };

/** A clip's kind and length, over a video's first frame where there is one. */
export function ClipCover({ media, small }: ClipCoverProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const still = useVideoStill(media);
  const ink = still ? "onScrim" : "text";
  return (
    <>
      {still && (
        <Image
          testID="video-still"
          source={still}
          recyclingKey={media.id}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Column
        style={[
          styles.label,
          still !== null && { backgroundColor: colors.scrim },
        ]}
      >
        <Icon
          name={media.kind === "video" ? "videocam-outline" : SOUND_ICON}
          size={small ? 18 : 28}
          color={ink}
        />
        <Text
          variant={small ? "caption" : "strong"}
          color={ink}
          numberOfLines={1}
        >
          {!small && `${t(`terms.mediaKind.${media.kind}`)} `}
          {media.durationS !== null && clipTime(media.durationS)}
        </Text>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  label: {
    alignItems: "center",
    paddingHorizontal: space.xs,
    borderRadius: RADIUS,
  },
});
