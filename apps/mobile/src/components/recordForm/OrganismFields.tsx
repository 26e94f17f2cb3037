import { habitats, taxonGroups } from "@deulpan/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormats } from "../../hooks";
import {
  changeValues,
  useFormError,
  useFormValue,
  useRecordForm,
} from "../../hooks/recordForm/useFormValues";
import { ButtonField, SelectField } from "../forms";
import { SpeciesPicker } from "../species";

export function GroupField() {
  const { t } = useTranslation();
  const form = useRecordForm();
  const species = useFormValue("species");
  return (
    <SelectField
      required
      label={t("terms.field.taxonGroup")}
      options={taxonGroups.map((value) => ({
        value,
        label: t(`terms.taxonGroup.${value}`),
      }))}
      value={useFormValue("taxonGroup")}
      error={useFormError("taxonGroup")}
      onChange={(taxonGroup) =>
        changeValues(form, {
          taxonGroup,
          species: species?.taxonGroup === taxonGroup ? species : null,
        })
      }
    />
  );
}

export function HabitatField() {
  const { t } = useTranslation();
  const form = useRecordForm();
  return (
    <SelectField
      required
      label={t("terms.field.habitat")}
      options={habitats.map((value) => ({
        value,
        label: t(`terms.habitat.${value}`),
      }))}
      value={useFormValue("habitat")}
      error={useFormError("habitat")}
      onChange={(habitat) => changeValues(form, { habitat })}
    />
  );
}

export function SpeciesField() {
  const { t } = useTranslation();
  const formats = useFormats();
  const form = useRecordForm();
  const species = useFormValue("species");
  const taxonGroup = useFormValue("taxonGroup");
  const [picking, setPicking] = useState(false);

  function hint(): string {
    if (!species) return t("recordForm.speciesHint");
    return species.protectionGrade
      ? t("recordForm.protectedHint")
      : species.scientificName;
  }

  return (
    <ButtonField
      label={t("terms.field.species")}
      icon="search-outline"
      value={species && formats.species(species)}
      placeholder={t("common.unknownSpecies")}
      hint={hint()}
      onPress={() => setPicking(true)}
      onClear={() => changeValues(form, { species: null })}
    >
      {picking && (
        <SpeciesPicker
          group={taxonGroup}
          onPick={(picked) =>
            changeValues(form, {
              species: picked,
              taxonGroup: picked.taxonGroup,
            })
          }
          onClose={() => setPicking(false)}
        />
      )}
    </ButtonField>
  );
}
