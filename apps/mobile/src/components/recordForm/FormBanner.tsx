import { StyleSheet } from "react-native";
import { space, TARGET } from "../../constants";
import { useTheme } from "../../hooks";
import { Text, Touchable } from "../base";
import { Row } from "../layout";

type FormBannerProps = {
  message: string;
  failed?: boolean;
  action?: { label: string; onPress: () => void };
};

/** A line above the form about the form as a whole: yellow, as for all that is unsent, or red. */
export function FormBanner({ message, failed, action }: FormBannerProps) {
  const { colors } = useTheme();
  const ink = failed ? "onAccent" : "onBand";
  return (
    <Row
      style={[
        styles.banner,
        { backgroundColor: failed ? colors.error : colors.unsentBand },
      ]}
    >
      <Text role="alert" color={ink} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable {...action}>
          <Text variant="strong" color={ink} style={styles.action}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: TARGET, paddingHorizontal: space.md },
  action: { textDecorationLine: "underline" },
  message: { flex: 1, paddingVertical: space.sm },
});
