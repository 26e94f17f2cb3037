import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { RADIUS } from "../../constants";
import { useTheme } from "../../hooks";
import type { Attachments } from "../../hooks/recordForm/useAttachments";
import { Button, Icon, Touchable, type IconName } from "../base";
import { InlineError } from "../feedback";
import { Column, Row } from "../layout";
import { MediaTile, type ShownMedia } from "../media";
import { PreviewSheet } from "./PreviewSheet";

const HALF_GUTTER = 3;
// For one, two and three columns.
const TILE_HEIGHTS = [220, 180, 132];

type AttachedGridProps = {
  media: ShownMedia[];
  faults: Record<string, string>;
  attachments: Pick<Attachments, "remove" | "move">;
};

/** The mosaic, with each tile's own controls. */
export function AttachedGrid({
  media,
  faults,
  attachments,
}: AttachedGridProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [previewedId, setPreviewedId] = useState<string>();
  const columns = Math.min(media.length, 3);
  const items = media.map((item, index) => ({
    ...item,
    name: `${t(`terms.mediaKind.${item.kind}`)} ${index + 1}`,
  }));
  const previewed = items.find(({ id }) => id === previewedId);

  return (
    <>
      <View style={styles.grid}>
        {items.map(({ name, ...item }, index) => (
          <View
            key={item.id}
            style={[styles.cell, { width: `${100 / columns}%` }]}
          >
            <Touchable label={name} onPress={() => setPreviewedId(item.id)}>
              <MediaTile
                media={item}
                size="row"
                style={[
                  { height: TILE_HEIGHTS[columns - 1] },
                  item.id in faults && {
                    borderWidth: 2,
                    borderColor: colors.error,
                  },
                ]}
              />
            </Touchable>
            <TileButton
              icon="close-outline"
              label={t("recordForm.remove", { name })}
              corner={{ top: 0, right: 0 }}
              onPress={() => attachments.remove(item.id)}
            />
            {index > 0 && (
              <TileButton
                icon="arrow-back-outline"
                label={t("recordForm.moveEarlier", { name })}
                corner={{ bottom: 0, left: 0 }}
                onPress={() => attachments.move(item.id, -1)}
              />
            )}
            {index < items.length - 1 && (
              <TileButton
                icon="arrow-forward-outline"
                label={t("recordForm.moveLater", { name })}
                corner={{ bottom: 0, right: 0 }}
                onPress={() => attachments.move(item.id, 1)}
              />
            )}
          </View>
        ))}
      </View>
      {items
        .filter(({ id }) => id in faults)
        .map(({ id, name }) => (
          <Row key={id}>
            <Column fill>
              <InlineError message={`${name}: ${faults[id]}`} />
            </Column>
            <Button
              danger
              kind="plain"
              label={t("common.remove")}
              onPress={() => attachments.remove(id)}
            />
          </Row>
        ))}
      {previewed && (
        <PreviewSheet
          title={previewed.name}
          media={previewed}
          onClose={() => setPreviewedId(undefined)}
        />
      )}
    </>
  );
}

type TileButtonProps = {
  icon: IconName;
  label: string;
  corner: ViewStyle;
  onPress: () => void;
};

function TileButton({ icon, corner, ...button }: TileButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable {...button} style={[styles.button, corner]}>
      <View style={[styles.glyph, { backgroundColor: colors.scrim }]}>
        <Icon name={icon} size={20} color="onScrim" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -HALF_GUTTER },
  cell: { padding: HALF_GUTTER },
  button: { position: "absolute", alignItems: "center" },
  glyph: { padding: 4, borderRadius: RADIUS },
});
