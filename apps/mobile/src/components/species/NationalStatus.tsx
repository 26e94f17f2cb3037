import type { SpeciesName } from "@deulpan/domain";
import { useTranslation } from "react-i18next";
import { designationsOf } from "../../i18n";
import { Icon, Text } from "../base";
import { Row } from "../layout";

type NationalStatusProps = { species: SpeciesName };

export function NationalStatus({ species }: NationalStatusProps) {
  const { i18n } = useTranslation();
  if (!species.nationalStatus) return null;
  const color = species.protectionGrade ? "warning" : "label";
  return (
    <Row gap="xs">
      {species.protectionGrade && (
        <Icon name="shield-outline" size={16} color={color} />
      )}
      <Text color={color} style={{ flexShrink: 1 }}>
        {designationsOf(species.nationalStatus, i18n.language).join(" · ")}
      </Text>
    </Row>
  );
}
