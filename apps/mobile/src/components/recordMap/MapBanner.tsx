import { StyleSheet } from "react-native";
import { RADIUS, space, TARGET } from "../../constants";
import { useTheme } from "../../hooks";
import { Button, Text } from "../base";
import { Row } from "../layout";

type MapBannerProps = {
  message: string;
  action?: { label: string; onPress: () => void };
};

/** Says why the map shows no records, and leaves the map in use. */
export function MapBanner({ message, action }: MapBannerProps) {
  const { colors } = useTheme();
  return (
    <Row
      style={[
        styles.banner,
        { backgroundColor: colors.header, borderColor: colors.hairline },
        action ? styles.wide : styles.narrow,
      ]}
    >
      <Text aria-live="polite" style={styles.message}>
        {message}
      </Text>
      {action && <Button kind="plain" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: "absolute",
    top: space.md,
    left: space.md,
    paddingLeft: space.md,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  wide: { right: TARGET + 2 * space.md },
  narrow: { maxWidth: "75%", paddingRight: space.md },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: space.xs },
});
