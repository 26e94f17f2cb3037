import type { PropsWithChildren } from "react";
import { AvoidSoftInputView } from "react-native-avoid-softinput";

const FILL = { flex: 1 };

/** Fills its parent, and keeps the focused input above the keyboard. */
export function KeyboardSafeView({ children }: PropsWithChildren) {
  return (
    <AvoidSoftInputView avoidOffset={12} style={FILL}>
      {children}
    </AvoidSoftInputView>
  );
}
