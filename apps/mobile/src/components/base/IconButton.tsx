import type { Colors } from "../../constants";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: keyof Colors;
  disabled?: boolean;
};

export function IconButton({ icon, color, ...rest }: IconButtonProps) {
  return (
    <Touchable {...rest} style={{ alignItems: "center" }}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
