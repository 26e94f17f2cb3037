import type { ReactNode } from "react";
import { TARGET } from "../../constants";
import { Text } from "../base";
import { Chip, type Option } from "../forms";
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

type ChoiceLineProps<Value> = {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function ChoiceLine<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceLineProps<Value>) {
  return (
    <SettingLine label={label}>
      <Row role="radiogroup" aria-label={label} gap="xs">
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            text={option.label}
            on={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </SettingLine>
  );
}
