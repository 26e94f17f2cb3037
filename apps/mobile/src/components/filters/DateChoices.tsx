import dayjs from "dayjs";
import { useTranslation } from "react-i18next";
import { Chip, DateField } from "../forms";
import { Row } from "../layout";
import { datesOf, periodOf, type DateRange } from "./dateRanges";

type DateChoicesProps = {
  value: DateRange;
  onChange: (range: DateRange) => void;
};

export function DateChoices({ value, onChange }: DateChoicesProps) {
  const { t } = useTranslation();
  const { from, to } = value;
  const today = dayjs();
  const shortcuts = [
    { text: t("explore.thisMonth"), period: today.format("YYYY-MM") },
    { text: t("explore.thisYear"), period: String(today.year()) },
    { text: t("explore.lastYear"), period: String(today.year() - 1) },
  ];

  // A date that passes the other end drops that end, so the range is never empty.
  return (
    <>
      <Row wrap>
        {shortcuts.map(({ text, period }) => (
          <Chip
            key={period}
            role="radio"
            text={text}
            on={periodOf(value) === period}
            onPress={() => onChange(datesOf(period))}
          />
        ))}
      </Row>
      <DateField
        label={t("explore.from")}
        value={from ?? null}
        onChange={(date) =>
          onChange({ from: date, to: to && to >= date ? to : undefined })
        }
        onClear={() => onChange({ from: undefined, to })}
      />
      <DateField
        label={t("explore.to")}
        value={to ?? null}
        onChange={(date) =>
          onChange({ from: from && from <= date ? from : undefined, to: date })
        }
        onClear={() => onChange({ from, to: undefined })}
      />
    </>
  );
}
