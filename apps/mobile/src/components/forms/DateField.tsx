import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormats } from "../../hooks";
import { ButtonField } from "./ButtonField";
import type { FieldProps } from "./Field";
import { MonthCalendar } from "./MonthCalendar";

type DateFieldProps = FieldProps & {
  /** YYYY-MM-DD. */
  value: string | null;
  onChange: (date: string) => void;
  onClear?: () => void;
  maxDate?: string;
};

export function DateField({
  value,
  onChange,
  maxDate,
  ...field
}: DateFieldProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const [unfolded, setUnfolded] = useState(false);
  return (
    <ButtonField
      {...field}
      icon="calendar-outline"
      value={value && formats.date(value)}
      placeholder={t("common.notSet")}
      onPress={() => setUnfolded(!unfolded)}
    >
      {unfolded && (
        <MonthCalendar
          value={value}
          maxDate={maxDate}
          onChange={(date) => {
            setUnfolded(false);
            onChange(date);
          }}
        />
      )}
    </ButtonField>
  );
}
