import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "../../constants";
import { useTheme } from "../../hooks";

type FormFooterProps = { children: ReactNode };

/** Stays under the thumb, wherever the form is scrolled to. */
export function FormFooter({ children }: FormFooterProps) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footer,
        {
          backgroundColor: colors.header,
          borderColor: colors.hairline,
          paddingBottom: Math.max(bottom, space.sm),
        },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    borderTopWidth: 1,
    paddingTop: space.sm,
    paddingHorizontal: space.md,
  },
});
