import type { Species, TaxonGroup } from "@deulpan/domain";
import { useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { useSpeciesList } from "../../hooks/species/useSpecies";
import { updateSpeciesList } from "../../store/speciesList";
import { LoadingNotice, Notice } from "../feedback";
import { SearchBox } from "../forms";
import { Column, Separator } from "../layout";
import { SpeciesRow } from "./SpeciesRow";

export type SpeciesSearchProps = {
  /** Listed first among equally good matches. */
  group?: TaxonGroup | null;
  onPick: (species: Species) => void;
};

/** Searches the phone's own list, so it needs no signal. */
export function SpeciesSearch({ group, onPick }: SpeciesSearchProps) {
  const { t } = useTranslation();
  const { list } = useSpeciesList();
  const [typed, setTyped] = useState("");
  // The box never waits for the results, which would break a syllable in mid-composition.
  const query = useDeferredValue(typed.trim());
  const matches = useMemo(
    () => list?.search(query, { group }) ?? [],
    [list, query, group],
  );

  return (
    <Column fill>
      <Column padded>
        <SearchBox
          autoFocus
          label={t("species.search")}
          value={typed}
          onChange={setTyped}
        />
      </Column>
      <FlatList
        data={matches}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Separator}
        ListEmptyComponent={<NoSpecies query={query} />}
        renderItem={({ item }) => (
          <SpeciesRow species={item} onPress={() => onPick(item)} />
        )}
      />
    </Column>
  );
}

type NoSpeciesProps = { query: string };

function NoSpecies({ query }: NoSpeciesProps) {
  const { t } = useTranslation();
  const { list, pending } = useSpeciesList();
  if (pending) return <LoadingNotice />;
  if (!list) {
    return (
      <Notice
        icon="cloud-download-outline"
        message={t("species.missing")}
        hint={t("species.missingHint")}
        action={{ label: t("common.retry"), onPress: updateSpeciesList }}
      />
    );
  }
  return query === "" ? (
    <Notice
      icon="leaf-outline"
      message={t("species.prompt", { count: list.size })}
      hint={t("species.promptHint")}
    />
  ) : (
    <Notice
      icon="search-outline"
      message={t("species.noMatch", { query })}
      hint={t("species.noMatchHint")}
    />
  );
}
