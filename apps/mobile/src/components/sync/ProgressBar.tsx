import { View } from "react-native";
import type { Colors } from "../../constants";
import { useTheme } from "../../hooks";

type ProgressBarProps = {
  sentBytes: number;
  totalBytes: number;
  color: keyof Colors;
};

/** Only drawn: the text beside it gives the same in words. */
export function ProgressBar({
  sentBytes,
  totalBytes,
  color,
}: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = totalBytes > 0 ? (100 * sentBytes) / totalBytes : 0;
  return (
    <View
      style={{
        height: 2,
        width: `${percent}%`,
        backgroundColor: colors[color],
      }}
    />
  );
}
