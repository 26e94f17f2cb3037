import { View, type ViewProps } from "react-native";
import type { Colors } from "../../constants";
import { useTheme } from "../../hooks";

type ProgressBarProps = ViewProps & {
  done: number;
  total: number;
  height?: number;
  color?: keyof Colors;
  /** The colour of what is still to come. */
  track?: keyof Colors;
};

export function ProgressBar({
  done,
  total,
  height = 2,
  color = "accent",
  track,
  style,
  ...rest
}: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = total > 0 ? Math.min(100, (100 * done) / total) : 0;
  return (
    <View
      {...rest}
      style={[track && { backgroundColor: colors[track] }, style]}
    >
      <View
        style={{ height, width: `${percent}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}
