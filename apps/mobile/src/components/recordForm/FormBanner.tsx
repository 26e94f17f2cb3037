import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space, TARGET } from "../../constants";
import { useTheme } from "../../hooks";
import { Text } from "../base";
import { Row } from "../layout";

type FormBannerProps = {
  message: string;
  failed?: boolean;
  children?: ReactNode;
};

/** A line above the form about the form as a whole: yellow, as for all that is unsent, or red. */
export function FormBanner({ message, failed, children }: FormBannerProps) {
  const { colors } = useTheme();
  return (
    <Row
      style={[
        styles.banner,
        { backgroundColor: failed ? colors.error : colors.unsentBand },
      ]}
    >
      <Text
        role="alert"
        color={failed ? "onAccent" : "onBand"}
        style={styles.message}
      >
        {message}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: TARGET, paddingHorizontal: space.md },
  message: { flex: 1, paddingVertical: space.sm },
});
