import type { ReactNode } from "react";
import { Text, Touchable } from "../base";
import { Row, Separator } from "../layout";

type ChoiceRowProps = {
  text: string;
  note?: string;
  leading?: ReactNode;
  onPress: () => void;
};

export function ChoiceRow({ text, note, leading, onPress }: ChoiceRowProps) {
  return (
    <Touchable label={note ? `${text}, ${note}` : text} onPress={onPress}>
      <Row padded gap="md">
        {leading}
        <Text variant="input" style={{ flex: 1 }}>
          {text}
        </Text>
        {note && <Text color="label">{note}</Text>}
      </Row>
      <Separator />
    </Touchable>
  );
}
