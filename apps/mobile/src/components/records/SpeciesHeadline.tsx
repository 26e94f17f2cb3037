import type { Observation } from "@deulpan/domain";
import { useFormats } from "../../hooks";
import { Text } from "../base";

type SpeciesHeadlineProps = { record: Pick<Observation, "species"> };

/** The record's name in bold, green when it has one, with the scientific name after it. */
export function SpeciesHeadline({ record: { species } }: SpeciesHeadlineProps) {
  const formats = useFormats();
  return (
    <Text numberOfLines={1} color="label" style={{ flexShrink: 1 }}>
      <Text
        variant="headline"
        color={species ? "named" : "unnamed"}
        italic={species?.koreanName === ""}
      >
        {formats.species(species)}
      </Text>
      {species?.koreanName ? (
        <Text color="label" italic>{`  ${species.scientificName}`}</Text>
      ) : null}
    </Text>
  );
}
