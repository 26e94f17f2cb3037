import type { MediaKind } from "@deulpan/domain";
import { useTranslation } from "react-i18next";
import { space } from "../../constants";
import { useTheme } from "../../hooks";
import { Icon, Text } from "../base";
import { Row } from "../layout";

type NotCachedProps = { kind: MediaKind };

export function NotCached({ kind }: NotCachedProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row
      style={{
        alignSelf: "stretch",
        backgroundColor: colors.header,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
      }}
    >
      <Icon name="cloud-offline-outline" size={18} color="label" />
      <Text variant="caption" color="label" style={{ flex: 1 }}>
        {t(`recordDetail.notCached.${kind}`)}
      </Text>
    </Row>
  );
}
