import type { PropsWithChildren } from "react";
import { View } from "react-native";

const FILL = { flex: 1 };

export function KeyboardSafeView({ children }: PropsWithChildren) {
  return <View style={FILL}>{children}</View>;
}

export const AboveKeyboard = KeyboardSafeView;
