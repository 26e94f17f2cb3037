import { View } from "react-native";
import { space } from "../../constants";
import { useTheme } from "../../hooks";

type SeparatorProps = { thick?: boolean };

export function Separator({ thick }: SeparatorProps) {
  const { colors } = useTheme();
  return (
    <View
      style={
        thick
          ? { height: space.sm, backgroundColor: colors.separator }
          : { height: 1, backgroundColor: colors.hairline }
      }
    />
  );
}
