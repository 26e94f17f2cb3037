import type { Ref } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "../../constants";
import { KeyboardSafeView } from "../../platform/keyboard";

type ScrollPageProps = ScrollViewProps & {
  /** A form's margins and spacing. */
  padded?: boolean;
  ref?: Ref<ScrollView>;
};

/** One scrolling column that stays clear of the keyboard and the home bar. */
export function ScrollPage({
  padded,
  contentContainerStyle,
  ...rest
}: ScrollPageProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardSafeView>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        {...rest}
        contentContainerStyle={[
          padded && { padding: space.md, gap: space.lg },
          { paddingBottom: bottom + space.xl },
          contentContainerStyle,
        ]}
      />
    </KeyboardSafeView>
  );
}
