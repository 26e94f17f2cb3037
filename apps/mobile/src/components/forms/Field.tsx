import type { ReactNode } from "react";
import type { ViewStyle } from "react-native";
import { RADIUS, TARGET, type Colors } from "../../constants";
import { Text } from "../base";
import { InlineError } from "../feedback";
import { Column } from "../layout";

export type FieldProps = {
  label: string;
  required?: boolean;
  hint?: string;
  error?: string | null;
};

/** A label above any input, and its hint and error below. */
export function Field({
  label,
  required,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="xs">
      <Text variant="strong" color="label">
        {label}
        {required && <Text color="error"> *</Text>}
      </Text>
      {children}
      {hint && (
        <Text variant="caption" color="label">
          {hint}
        </Text>
      )}
      <InlineError message={error} />
    </Column>
  );
}

export function inputFrame(colors: Colors, error?: string | null): ViewStyle {
  return {
    minHeight: TARGET + 2,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: error ? colors.error : colors.outline,
    backgroundColor: colors.input,
  };
}
