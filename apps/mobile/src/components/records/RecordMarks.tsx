import type { Observation } from "@deulpan/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { RADIUS, space } from "../../constants";
import { useTheme } from "../../hooks";
import { Icon, Text } from "../base";
import { Row } from "../layout";

type RecordMarksProps = {
  record: Pick<Observation, "syncState" | "visibility">;
};

/** Marks a record that is unsent or private, and no other. */
export function RecordMarks({ record }: RecordMarksProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      {record.syncState !== "synced" && (
        <Row style={[styles.mark, { backgroundColor: colors.unsentBand }]}>
          <Text variant="caption" color="onBand">
            {t(`terms.syncState.${record.syncState}`)}
          </Text>
        </Row>
      )}
      {record.visibility === "private" && (
        <Row
          gap="xs"
          style={[styles.mark, { backgroundColor: colors.placeholder }]}
        >
          <Icon name="lock-closed-outline" size={12} color="text" />
          <Text variant="caption">{t("terms.visibility.private")}</Text>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  mark: { borderRadius: RADIUS, paddingHorizontal: space.xs },
});
