import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text } from "../base";
import { Column, Row } from "./Stack";

type DetailLineProps = {
  label: string;
  value?: string;
  /** Shown under the value, or in its place. */
  children?: ReactNode;
};

export function DetailLine({ label, value, children }: DetailLineProps) {
  return (
    <Row style={styles.line}>
      <Text color="label" style={styles.label}>
        {label}
      </Text>
      <Column fill>
        {value !== undefined && <Text>{value}</Text>}
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: "flex-start" },
  label: { width: 92 },
});
