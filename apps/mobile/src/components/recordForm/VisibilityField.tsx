import { visibilities } from "@deulpan/domain";
import { useTranslation } from "react-i18next";
import {
  changeValues,
  useFormValue,
  useRecordForm,
} from "../../hooks/recordForm/useFormValues";
import { Chip, Field } from "../forms";
import { Row } from "../layout";

export function VisibilityField() {
  const { t } = useTranslation();
  const form = useRecordForm();
  const chosen = useFormValue("visibility");
  return (
    <Field
      label={t("terms.field.visibility")}
      hint={t(`recordForm.visibility.${chosen}`)}
    >
      <Row role="radiogroup" aria-label={t("terms.field.visibility")}>
        {visibilities.map((visibility) => (
          <Chip
            key={visibility}
            role="radio"
            text={t(`terms.visibility.${visibility}`)}
            on={visibility === chosen}
            onPress={() => changeValues(form, { visibility })}
          />
        ))}
      </Row>
    </Field>
  );
}
