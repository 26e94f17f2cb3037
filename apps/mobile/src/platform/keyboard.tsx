import { useState, type PropsWithChildren } from "react";
import { View } from "react-native";
import { AvoidSoftInputView } from "react-native-avoid-softinput";

const FILL = { flex: 1 };

/** Fills its parent, and scrolls the page inside it to keep the focused input above the keyboard. */
export function KeyboardSafeView({ children }: PropsWithChildren) {
  return (
    <AvoidSoftInputView avoidOffset={12} style={FILL}>
      {children}
    </AvoidSoftInputView>
  );
}

/** Fills what the keyboard leaves of its parent: for a list under a search box, or fields that cannot scroll clear. */
export function AboveKeyboard({ children }: PropsWithChildren) {
  const [height, setHeight] = useState(0);
  return (
    <View style={FILL}>
      <View style={FILL}>{children}</View>
      {/* It listens to its own window, so it hears the keyboard inside an Android modal too. */}
      <AvoidSoftInputView
        testID="keyboard-room"
        enabled={false}
        style={{ height }}
        onSoftInputHeightChange={({ nativeEvent }) =>
          setHeight(nativeEvent.softInputHeight)
        }
      />
    </View>
  );
}
