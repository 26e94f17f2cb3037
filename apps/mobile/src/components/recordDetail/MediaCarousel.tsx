import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { space } from "../../constants";
import { useTheme } from "../../hooks";
import { Touchable } from "../base";
import { Clip, FullPhoto, MediaTile, type ShownMedia } from "../media";
import { PhotoViewer } from "./PhotoViewer";

const THUMBNAIL = 52;
const SHARE_OF_SCREEN = 0.5;

type MediaCarouselProps = { media: ShownMedia[] };

/** Photos and videos side by side, with a strip of thumbnails when there are several. */
export function MediaCarousel({ media }: MediaCarouselProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const pager = useRef<ScrollView>(null);
  const [current, setCurrent] = useState(0);
  const [enlarged, setEnlarged] = useState<ShownMedia | null>(null);

  const [first] = media;
  const shape = first.width && first.height ? first.height / first.width : 0.75;
  const frame = {
    width,
    height: Math.min(width * Math.max(shape, 0.66), height * SHARE_OF_SCREEN),
  };

  // Only neighbours are loaded, and a video that is swiped away stops.
  function slide(item: ShownMedia, index: number) {
    if (Math.abs(index - current) > 1) return null;
    if (item.kind === "photo") {
      return (
        <Touchable
          label={t("recordDetail.enlarge")}
          onPress={() => setEnlarged(item)}
          style={styles.fill}
        >
          <FullPhoto media={item} />
        </Touchable>
      );
    }
    return index === current ? (
      <Clip media={item} />
    ) : (
      <MediaTile media={item} size="row" style={styles.fill} />
    );
  }

  return (
    <View style={{ backgroundColor: colors.header }}>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setCurrent(Math.round(nativeEvent.contentOffset.x / width))
        }
        style={{ backgroundColor: colors.placeholder }}
      >
        {media.map((item, index) => (
          <View key={item.id} style={frame}>
            {slide(item, index)}
          </View>
        ))}
      </ScrollView>
      {media.length > 1 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.strip}
        >
          {media.map((item, index) => (
            <Touchable
              key={item.id}
              role="tab"
              aria-selected={index === current}
              label={t("recordDetail.item", {
                kind: t(`terms.mediaKind.${item.kind}`),
                position: index + 1,
                total: media.length,
              })}
              onPress={() => {
                setCurrent(index);
                pager.current?.scrollTo({ x: index * width, animated: false });
              }}
              style={[
                styles.choice,
                {
                  borderColor: colors[index === current ? "accent" : "header"],
                },
              ]}
            >
              <MediaTile media={item} size="small" style={styles.thumbnail} />
            </Touchable>
          ))}
        </ScrollView>
      )}
      {enlarged && (
        <PhotoViewer
          photos={media.filter(({ kind }) => kind === "photo")}
          firstId={enlarged.id}
          onClose={() => setEnlarged(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  strip: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  choice: { borderWidth: 2, padding: 2 },
  thumbnail: { width: THUMBNAIL, height: THUMBNAIL },
});
