import { visibilities } from "@deulpan/domain";
import { useTranslation } from "react-i18next";
import {
  changeValues,
  useFormValue,
  useRecordForm,
} from "../../hooks/recordForm/useFormValues";
import { Field, RadioChips } from "../forms";

export function VisibilityField() {
  const { t } = useTranslation();
  const form = useRecordForm();
  const chosen = useFormValue("visibility");
  return (
    <Field
      label={t("terms.field.visibility")}
      hint={t(`recordForm.visibility.${chosen}`)}
    >
      <RadioChips
        label={t("terms.field.visibility")}
        options={visibilities.map((value) => ({
          value,
          label: t(`terms.visibility.${value}`),
        }))}
        value={chosen}
        onChange={(visibility) => changeValues(form, { visibility })}
      />
    </Field>
  );
}
