import { useTranslation } from "react-i18next";
import { Button, Text } from "../components/base";
import { FailureNotice, LoadingNotice } from "../components/feedback";
import { DetailLine, ScrollPage, Section } from "../components/layout";
import {
  Classification,
  NationalStatus,
  SpeciesCounts,
} from "../components/species";
import type { ScreenProps } from "../constants";
import { useFormats } from "../hooks";
import { useExploreRecords } from "../hooks/explore/useExploreRecords";
import { useSpecies } from "../hooks/species/useSpecies";
import { useSpeciesDetailQuery } from "../store/exploreEndpoints";

export function SpeciesScreen({ route }: ScreenProps<"Species">) {
  const { t } = useTranslation();
  const formats = useFormats();
  const explore = useExploreRecords();
  const { id } = route.params;
  const { currentData: detail, error, refetch } = useSpeciesDetailQuery(id);
  const listed = useSpecies(id);
  const species = detail ?? listed;

  if (!species) {
    return error ? (
      <FailureNotice error={error} onRetry={refetch} />
    ) : (
      <LoadingNotice />
    );
  }

  return (
    <ScrollPage>
      <Section>
        <Text role="heading" variant="title" italic={!species.koreanName}>
          {formats.species(species)}
        </Text>
        {species.koreanName !== "" && (
          <Text variant="input" color="label" italic selectable>
            {species.scientificName}
          </Text>
        )}
        <DetailLine
          label={t("terms.field.taxonGroup")}
          value={t(`terms.taxonGroup.${species.taxonGroup}`)}
        />
        <DetailLine
          label={t("species.nationalStatus")}
          value={species.nationalStatus ? undefined : t("species.noStatus")}
        >
          <NationalStatus species={species} />
        </DetailLine>
        {species.externalTsn !== null && (
          <DetailLine
            label={t("species.nationalNumber")}
            value={String(species.externalTsn)}
          />
        )}
      </Section>
      <Section title={t("species.months")}>
        <SpeciesCounts detail={detail} error={error} onRetry={refetch} />
        <Button
          label={t("species.records")}
          onPress={() => explore({ species: id })}
        />
      </Section>
      <Section title={t("species.classification")}>
        <Classification species={species} />
      </Section>
    </ScrollPage>
  );
}
