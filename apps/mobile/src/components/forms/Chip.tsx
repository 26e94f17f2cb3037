import { StyleSheet } from "react-native";
import { RADIUS, space } from "../../constants";
import { useTheme } from "../../hooks";
import { Icon, Text, Touchable, type IconName } from "../base";
import { Row } from "../layout";

type ChipProps = {
  text: string;
  onPress: () => void;
  /** Filled while on. */
  on?: boolean;
  /** After the text: a cross to remove, a chevron to open. */
  icon?: IconName;
  /** For a chip that is a checkbox or a radio button. */
  role?: "checkbox" | "radio";
  /** Where the text alone does not say what a press does. */
  label?: string;
};

export function Chip({
  text,
  onPress,
  on = false,
  icon,
  role,
  label = text,
}: ChipProps) {
  const { colors } = useTheme();
  const ink = on ? "onAccent" : "text";
  return (
    <Touchable
      label={label}
      role={role ?? "button"}
      aria-checked={role && on}
      onPress={onPress}
      style={styles.target}
    >
      <Row
        gap="xs"
        style={[
          styles.chip,
          on
            ? {
                backgroundColor: colors.accentStrong,
                borderColor: colors.accentStrong,
              }
            : { backgroundColor: colors.input, borderColor: colors.outline },
        ]}
      >
        <Text color={ink} numberOfLines={1} style={styles.text}>
          {text}
        </Text>
        {icon && <Icon name={icon} size={16} color={ink} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: "100%" },
  chip: {
    minHeight: 36,
    justifyContent: "center",
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  text: { flexShrink: 1 },
});
