import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { space } from "../../constants";
import { useTheme } from "../../hooks";
import { Text } from "../base";

// Below the header, so that its buttons stay in reach.
const HEADER_HEIGHT = Platform.select({ ios: 44, android: 56, default: 64 });

export function showToast(
  message: string,
  type: "success" | "error" = "success",
): void {
  Toast.show({
    type,
    text1: message,
    visibilityTime: type === "error" ? 5000 : 2000,
  });
}

type ToastBodyProps = { message?: string; failed?: boolean };

function ToastBody({ message, failed }: ToastBodyProps) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        backgroundColor: failed ? colors.error : colors.text,
        pointerEvents: "none",
        alignSelf: "stretch",
        paddingVertical: space.lg,
        paddingHorizontal: space.md,
      }}
    >
      <Text aria-live="polite" variant="strong" color="onAccent" centred>
        {message}
      </Text>
    </View>
  );
}

const config: ToastConfig = {
  success: ({ text1 }) => <ToastBody message={text1} />,
  error: ({ text1 }) => <ToastBody failed message={text1} />,
};

export function Toasts() {
  const { top } = useSafeAreaInsets();
  return <Toast config={config} topOffset={top + HEADER_HEIGHT} />;
}
