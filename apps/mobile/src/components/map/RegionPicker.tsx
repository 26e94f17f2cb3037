import { regionCovers, type Region } from "@deulpan/domain";
import { regions } from "@deulpan/regions";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useFormats } from "../../hooks";
import { Button } from "../base";
import { Sheet } from "../feedback";
import { ChoiceRow } from "../forms";
import { Column, Row, Separator } from "../layout";

type RegionPickerProps = {
  values: readonly string[];
  onChange: (codes: string[]) => void;
  onClose: () => void;
};

/** A 시도 first, then all of it or some of its 시군구. */
export function RegionPicker({ values, onChange, onClose }: RegionPickerProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const [province, setProvince] = useState<Region | null>(null);
  const listed = regions
    .filter(({ parentCode }) => parentCode === (province?.code ?? null))
    .sort((a, b) => formats.regionName(a).localeCompare(formats.regionName(b)));

  function choice(code: string, text: string) {
    const on = values.includes(code);
    // A province and its own districts exclude each other.
    const others = values.filter(
      (other) => !regionCovers(code, other) && !regionCovers(other, code),
    );
    return (
      <ChoiceRow
        key={code}
        text={text}
        checked={on}
        icon={on ? "checkbox" : "square-outline"}
        onPress={() => onChange(on ? others : [...others, code])}
      />
    );
  }

  function entry(region: Region) {
    const count = values.filter((code) =>
      regionCovers(region.code, code),
    ).length;
    const chosen = values.includes(region.code)
      ? t("map.whole")
      : t("map.chosen", { count });
    return (
      <ChoiceRow
        key={region.code}
        text={formats.regionName(region)}
        note={count > 0 ? chosen : undefined}
        icon="chevron-forward-outline"
        onPress={() => setProvince(region)}
      />
    );
  }

  return (
    <Sheet
      full
      title={province ? formats.regionName(province) : t("terms.field.region")}
      onClose={onClose}
    >
      <ScrollView key={province?.code}>
        {province &&
          choice(
            province.code,
            t("map.allOf", { region: formats.regionName(province) }),
          )}
        {listed.map((region) =>
          province
            ? choice(region.code, formats.regionName(region))
            : entry(region),
        )}
      </ScrollView>
      <Separator />
      <Row padded>
        {province && (
          <Column fill>
            <Button
              kind="outlined"
              icon="chevron-back-outline"
              label={t("map.allProvinces")}
              onPress={() => setProvince(null)}
            />
          </Column>
        )}
        <Column fill>
          <Button label={t("common.done")} onPress={onClose} />
        </Column>
      </Row>
    </Sheet>
  );
}
