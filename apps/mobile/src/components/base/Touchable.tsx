import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { DISABLED_OPACITY, PRESSED_OPACITY, TARGET } from "../../constants";

type TouchableProps = Omit<PressableProps, "style"> & {
  /** What a screen reader calls it. */
  label: string;
  style?: StyleProp<ViewStyle>;
};

/** Whatever can be tapped: named, thumb-sized, and dimmed while pressed. */
export function Touchable({ label, style, ...rest }: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...rest}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET, justifyContent: "center" },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
