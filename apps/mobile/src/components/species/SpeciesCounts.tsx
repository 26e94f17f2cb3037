import type { SpeciesDetail } from "@deulpan/domain";
import dayjs from "dayjs";
import { useTranslation } from "react-i18next";
import { useFormats } from "../../hooks";
import { failureOf } from "../../store/serverApi";
import { Button, Text } from "../base";
import { Bar } from "../charts";
import { LoadingNotice } from "../feedback";
import { Column, Row } from "../layout";

/** Twelve bars side by side have room for three digits each. Beyond that only the peak has its figure. */
const WIDEST_FIGURE = 999;

type SpeciesCountsProps = {
  detail: SpeciesDetail | undefined;
  error: unknown;
  onRetry: () => void;
};

/** The one part of Species info that needs the server. */
export function SpeciesCounts({ detail, error, onRetry }: SpeciesCountsProps) {
  const { t, i18n } = useTranslation();
  const formats = useFormats();
  const failure = failureOf(error);

  if (!detail) {
    if (!failure) return <LoadingNotice />;
    return (
      <Row>
        <Text color="label" style={{ flex: 1 }}>
          {failure.kind === "answered"
            ? formats.failure(failure)
            : t("species.countsOffline")}
        </Text>
        <Button kind="plain" label={t("common.retry")} onPress={onRetry} />
      </Row>
    );
  }
  if (detail.recordCount === 0)
    return <Text color="label">{t("species.noRecords")}</Text>;

  const most = Math.max(...detail.recordsByMonth);
  return (
    <>
      <Text>{t("common.records", { count: detail.recordCount })}</Text>
      <Row style={{ gap: 0 }}>
        {detail.recordsByMonth.map((count, i) => {
          const month = dayjs().month(i).locale(i18n.language);
          return (
            <Column
              key={i}
              fill
              accessible
              role="img"
              aria-label={t("explore.bar", {
                period: month.format("MMMM"),
                records: t("common.records", { count }),
              })}
            >
              <Bar
                count={count}
                most={most}
                bare={
                  most > WIDEST_FIGURE &&
                  i !== detail.recordsByMonth.indexOf(most)
                }
                caption={month.format(t("species.narrowMonth"))}
              />
            </Column>
          );
        })}
      </Row>
    </>
  );
}
