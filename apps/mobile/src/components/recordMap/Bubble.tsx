import type { MapPoint } from "@deulpan/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { groupColors, palettes } from "../../constants";
import { shortCount } from "../../i18n";
import { Text } from "../base";

const SINGLE = 20;
const SMALLEST = 28;
const LARGEST = 48;
const GROWTH_PER_DIGIT = 4;

type BubbleProps = { point: MapPoint };

export function Bubble({ point: { count, taxonGroup } }: BubbleProps) {
  const { i18n } = useTranslation();
  const grown = SMALLEST + Math.round(GROWTH_PER_DIGIT * Math.log10(count));
  const size = count === 1 ? SINGLE : Math.min(LARGEST, grown);
  return (
    <View
      style={[
        styles.bubble,
        { width: size, height: size, backgroundColor: groupColors[taxonGroup] },
      ]}
    >
      {count > 1 && (
        <Text
          variant="caption"
          color="onScrim"
          allowFontScaling={false}
          style={styles.count}
        >
          {shortCount(count, i18n.language)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: LARGEST,
    borderWidth: 2,
    borderColor: palettes.light.onScrim,
  },
  count: { fontWeight: "700" },
});
