import { View } from "react-native";
import { space } from "../../constants";
import { useTheme } from "../../hooks";
import { Text } from "../base";

type BandProps = { title: string; unsent?: boolean };

/** Introduces a run of rows: yellow above what is unsent, green above the rest. */
export function Band({ title, unsent }: BandProps) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        backgroundColor: unsent ? colors.unsentBand : colors.band,
        paddingVertical: space.xs,
        paddingHorizontal: space.md,
      }}
    >
      <Text role="heading" variant="strong" color="onBand" centred>
        {title}
      </Text>
    </View>
  );
}
