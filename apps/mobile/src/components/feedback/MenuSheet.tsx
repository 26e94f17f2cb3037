import { Icon, Text, Touchable, type IconName } from "../base";
import { Row } from "../layout";
import { Sheet } from "./Sheet";

type MenuItem = {
  icon: IconName;
  label: string;
  danger?: boolean;
  onPress: () => void;
};

type MenuSheetProps = { title: string; items: MenuItem[]; onClose: () => void };

export function MenuSheet({ title, items, onClose }: MenuSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      {items.map(({ icon, label, danger, onPress }) => (
        <Touchable
          key={label}
          label={label}
          onPress={() => {
            onClose();
            onPress();
          }}
        >
          <Row padded gap="md">
            <Icon name={icon} color={danger ? "error" : "accent"} />
            <Text variant="input" color={danger ? "error" : "text"}>
              {label}
            </Text>
          </Row>
        </Touchable>
      ))}
    </Sheet>
  );
}
