import type { Species } from "@deulpan/domain";
import { useTranslation } from "react-i18next";
import { useFormats } from "../../hooks";
import { Text, Touchable } from "../base";
import { Column, Row } from "../layout";
import { GroupLabel } from "./GroupLabel";
import { NationalStatus } from "./NationalStatus";

type SpeciesRowProps = { species: Species; onPress: () => void };

export function SpeciesRow({ species, onPress }: SpeciesRowProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { koreanName, scientificName, taxonGroup } = species;
  const label = [
    koreanName,
    scientificName,
    t(`terms.taxonGroup.${taxonGroup}`),
  ]
    .filter(Boolean)
    .join(", ");
  return (
    <Touchable label={label} onPress={onPress}>
      <Column padded>
        <Row>
          <Text variant="headline" italic={!koreanName} style={{ flex: 1 }}>
            {formats.species(species)}
          </Text>
          <GroupLabel group={taxonGroup} />
        </Row>
        {koreanName !== "" && (
          <Text color="label" italic>
            {scientificName}
          </Text>
        )}
        <NationalStatus species={species} />
      </Column>
    </Touchable>
  );
}
