import {
  Platform,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native";
import { typography, type Colors } from "../../constants";
import { useTheme } from "../../hooks";

// Korean breaks between words, not inside them. iOS is told so by a prop, and a browser by this style.
const wholeWords = Platform.select<object>({
  web: { wordBreak: "keep-all", overflowWrap: "anywhere" },
});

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
      lineBreakStrategyIOS="hangul-word"
      {...rest}
      style={[
        wholeWords,
        typography[variant],
        { color: colors[color] },
        italic && { fontStyle: "italic" },
        centred && { textAlign: "center" },
        style,
      ]}
    />
  );
}
