import { fireEvent, render, screen } from "@testing-library/react-native";
import { AboveKeyboard } from "../keyboard";

test("the keyboard's height is set aside for as long as it is up", () => {
  render(<AboveKeyboard />);
  const room = screen.getByTestId("keyboard-room");
  for (const height of [291, 0]) {
    fireEvent(room, "softInputHeightChange", {
      nativeEvent: { softInputHeight: height },
    });
    expect(room).toHaveStyle({ height });
  }
});
