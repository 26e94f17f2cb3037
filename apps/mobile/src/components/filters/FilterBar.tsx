import type { RecordFilter } from "@deulpan/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { space } from "../../constants";
import { useTheme } from "../../hooks";
import { Text, Touchable } from "../base";
import { Chip } from "../forms";
import { Row } from "../layout";
import {
  filterFacets,
  isSet,
  without,
  type FilterFacet,
  type MissionChoice,
} from "./facets";
import { FacetSheet, type SheetFacet } from "./FacetSheet";
import { useFacetTitles, useFacetValues } from "./useFilterWording";

type FilterBarProps = {
  value: RecordFilter;
  onChange: (filter: RecordFilter) => void;
  /** For one's own records, which have no other observer. */
  own?: boolean;
  /** Offered in place of the server's missions. */
  missions?: MissionChoice[];
};

/** A row of chips that open each facet, and under it what is set, each removable. */
export function FilterBar({ value, onChange, own, missions }: FilterBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const titles = useFacetTitles();
  const values = useFacetValues(value, missions);
  const [opened, setOpened] = useState<SheetFacet | null>(null);
  const facets = filterFacets.filter((facet) => !own || facet !== "observer");
  const applied = facets.filter((facet) => isSet(value, facet));

  function open(facet: FilterFacet): void {
    if (facet !== "needsName") setOpened(facet);
    else if (value.needsName) onChange(without(value, facet));
    // No record has both a species and no name.
    else onChange({ ...without(value, "species"), needsName: true });
  }

  return (
    <View style={[styles.bar, { backgroundColor: colors.header }]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.facets}
      >
        {facets.map((facet) => (
          <Chip
            key={facet}
            text={titles[facet]}
            {...(facet === "needsName"
              ? { role: "checkbox", on: value.needsName }
              : { icon: "chevron-down-outline" })}
            onPress={() => open(facet)}
          />
        ))}
      </ScrollView>
      {applied.length > 0 && (
        <Row wrap style={{ paddingHorizontal: space.md, rowGap: 0 }}>
          {applied.map((facet) => {
            const text = values[facet] ?? titles[facet];
            return (
              <Chip
                key={facet}
                on
                icon="close-outline"
                text={text}
                label={t("explore.removeFilter", { filter: text })}
                onPress={() => onChange(without(value, facet))}
              />
            );
          })}
          {applied.length > 1 && (
            <Touchable
              label={t("explore.clearFilters")}
              onPress={() => onChange({})}
              style={styles.clear}
            >
              <Text variant="strong" color="accentStrong">
                {t("explore.clearFilters")}
              </Text>
            </Touchable>
          )}
        </Row>
      )}
      {opened && (
        <FacetSheet
          facet={opened}
          filter={value}
          missions={missions}
          onChange={(change) => onChange({ ...value, ...change })}
          onClose={() => setOpened(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: space.xs },
  facets: { paddingHorizontal: space.md, gap: space.sm },
  clear: { paddingHorizontal: space.xs },
});
