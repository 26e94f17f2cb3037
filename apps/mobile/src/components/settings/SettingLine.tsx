import type { ReactNode } from "react";
import { TARGET } from "../../constants";
import { Text } from "../base";
import { RadioChips, type RadioChipsProps } from "../forms";
import { Row } from "../layout";

type SettingLineProps = { label: string; children: ReactNode };

export function SettingLine({ label, children }: SettingLineProps) {
  return (
    <Row
      wrap
      style={{
        minHeight: TARGET,
        alignContent: "center",
        justifyContent: "space-between",
      }}
    >
      <Text variant="input">{label}</Text>
      {children}
    </Row>
  );
}

export function ChoiceLine<Value extends string>(
  choice: RadioChipsProps<Value>,
) {
  return (
    <SettingLine label={choice.label}>
      <RadioChips {...choice} />
    </SettingLine>
  );
}
