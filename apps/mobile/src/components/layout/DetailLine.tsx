import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon, Text, Touchable } from "../base";
import { Column, Row } from "./Stack";

type DetailLineProps = {
  label: string;
  value?: string;
  /** Shown under the value, or in its place. */
  children?: ReactNode;
  /** Makes the line a link. */
  onPress?: () => void;
};

export function DetailLine({
  label,
  value,
  children,
  onPress,
}: DetailLineProps) {
  const line = (
    <Row style={!onPress && styles.top}>
      <Text color="label" style={styles.label}>
        {label}
      </Text>
      <Column fill>
        {value !== undefined && (
          <Text color={onPress ? "accentStrong" : "text"}>{value}</Text>
        )}
        {children}
      </Column>
      {onPress && <Icon name="chevron-forward-outline" size={18} />}
    </Row>
  );
  return onPress ? (
    <Touchable role="link" label={`${label}: ${value}`} onPress={onPress}>
      {line}
    </Touchable>
  ) : (
    line
  );
}

const styles = StyleSheet.create({
  top: { alignItems: "flex-start" },
  label: { width: 92 },
});
