import type { ReactNode } from "react";
import { Icon, Text, Touchable, type IconName } from "../base";
import { Row, Separator } from "../layout";

type ChoiceRowProps = {
  text: string;
  note?: string;
  leading?: ReactNode;
  /** Makes the row a checkbox. */
  checked?: boolean;
  icon?: IconName;
  onPress: () => void;
};

/** One line of a sheet's list to choose from. */
export function ChoiceRow({
  text,
  note,
  leading,
  checked,
  icon,
  onPress,
}: ChoiceRowProps) {
  return (
    <Touchable
      role={checked === undefined ? "button" : "checkbox"}
      aria-checked={checked}
      label={note ? `${text}, ${note}` : text}
      onPress={onPress}
    >
      <Row padded gap="md">
        {leading}
        <Text variant="input" numberOfLines={2} style={{ flex: 1 }}>
          {text}
        </Text>
        {note && <Text color="label">{note}</Text>}
        {icon && <Icon name={icon} size={22} />}
      </Row>
      <Separator />
    </Touchable>
  );
}
