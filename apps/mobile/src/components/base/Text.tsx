import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native";
import { typography, type Colors } from "../../constants";
import { useTheme } from "../../hooks";

type TextProps = NativeTextProps & {
  variant?: keyof typeof typography;
  color?: keyof Colors;
  italic?: boolean;
  centred?: boolean;
};

export function Text({
  variant = "body",
  color = "text",
  italic,
  centred,
  style,
  ...rest
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      // Korean breaks between words, not inside them.
      lineBreakStrategyIOS="hangul-word"
      {...rest}
      style={[
        typography[variant],
        { color: colors[color] },
        italic && { fontStyle: "italic" },
        centred && { textAlign: "center" },
        style,
      ]}
    />
  );
}
