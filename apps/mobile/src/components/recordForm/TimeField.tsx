import {
  atOffset,
  formatOffset,
  localDateOf,
  offsetMinutesOf,
  wallClockOf,
} from "@deulpan/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormats } from "../../hooks";
import {
  changeValues,
  useFormError,
  useFormValue,
  useProvenance,
  useRecordForm,
} from "../../hooks/recordForm/useFormValues";
import { ButtonField, MonthCalendar, SelectField, type Option } from "../forms";
import { Column, Row } from "../layout";

function twoDigitOptions(length: number): Option<string>[] {
  return Array.from({ length }, (_, number) => {
    const value = String(number).padStart(2, "0");
    return { value, label: value };
  });
}

const hours = twoDigitOptions(24);
const minutes = twoDigitOptions(60);

export function TimeField() {
  const { t } = useTranslation();
  const formats = useFormats();
  const form = useRecordForm();
  const editing = useFormValue("editing");
  const hasFiles = useFormValue("clues").length > 0;
  const { observedAt, timeSource } = useProvenance();
  const [unfolded, setUnfolded] = useState(false);

  const offset = offsetMinutesOf(observedAt);
  const clock = wallClockOf(observedAt);
  const shown = {
    date: localDateOf(observedAt),
    hour: clock.format("HH"),
    minute: clock.format("mm"),
  };

  function change(part: keyof typeof shown, value: string | null): void {
    if (value === null) return;
    const { date, hour, minute }: typeof shown = { ...shown, [part]: value };
    changeValues(form, {
      time: `${date}T${hour}:${minute}:00${formatOffset(offset)}`,
    });
  }

  function hint(): string | undefined {
    if (timeSource === "file") return t("recordForm.time.fromFile");
    return timeSource === "clock" && hasFiles
      ? t("recordForm.time.undated")
      : undefined;
  }

  return (
    <ButtonField
      label={t("terms.field.observedAt")}
      icon="calendar-outline"
      value={formats.observedTime(observedAt)}
      hint={hint()}
      error={useFormError("time")}
      onPress={() => setUnfolded(!unfolded)}
      onClear={
        timeSource === "observer" && !editing
          ? () => changeValues(form, { time: null })
          : undefined
      }
    >
      {unfolded && (
        <>
          <MonthCalendar
            value={shown.date}
            maxDate={localDateOf(atOffset(Date.now(), offset))}
            onChange={(date) => change("date", date)}
          />
          <Row style={{ alignItems: "flex-start" }}>
            <Column fill>
              <SelectField
                label={t("recordForm.time.hour")}
                options={hours}
                value={shown.hour}
                onChange={(hour) => change("hour", hour)}
              />
            </Column>
            <Column fill>
              <SelectField
                label={t("recordForm.time.minute")}
                options={minutes}
                value={shown.minute}
                onChange={(minute) => change("minute", minute)}
              />
            </Column>
          </Row>
        </>
      )}
    </ButtonField>
  );
}
