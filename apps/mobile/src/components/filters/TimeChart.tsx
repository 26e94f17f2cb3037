import type { RecordFilter } from "@deulpan/domain";
import dayjs from "dayjs";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { space, TARGET } from "../../constants";
import { useTheme } from "../../hooks";
import { useRecordSummaryQuery } from "../../store/exploreEndpoints";
import { Button, Text, Touchable } from "../base";
import { Bar } from "../charts";
import { Row, Separator } from "../layout";
import { datesOf, isYear, periodOf } from "./dateRanges";
import { without } from "./facets";
import { timelineOf } from "./periods";
import { usePeriodName } from "./useFilterWording";

type TimeChartProps = {
  filter: RecordFilter;
  onChange: (filter: RecordFilter) => void;
};

/** The matches over time. It ignores the filter's dates and marks them instead, so the neighbouring bars stay a tap away. */
export function TimeChart({ filter, onChange }: TimeChartProps) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const periodName = usePeriodName();
  const scroller = useRef<ScrollView>(null);
  const undated = without(filter, "dates");
  const { data, isError } = useRecordSummaryQuery(undated);
  if (!data || isError || data.total === 0) return null;

  const { unit, year, bars } = timelineOf(data.byMonth, filter);
  const most = Math.max(...bars.map(({ count }) => count));
  const chosen = periodOf(filter);

  function isInDates(period: string): boolean {
    const { from, to } = datesOf(period);
    return to >= (filter.from ?? from) && from <= (filter.to ?? to);
  }

  function toggle(period: string): void {
    const next = period === chosen ? year : period;
    onChange({ ...undated, ...(next && datesOf(next)) });
  }

  function showLatestInDates(): void {
    const last = bars.findLastIndex(
      ({ period, count }) => count > 0 && isInDates(period),
    );
    scroller.current?.scrollTo({ x: (last - 5) * TARGET, animated: false });
  }

  function captionOf(period: string, i: number): string {
    if (isYear(period)) return period;
    const month = dayjs(period).locale(i18n.language);
    const name = month.format(t("explore.shortMonth"));
    const startsYear = !year && (i === 0 || month.month() === 0);
    return startsYear ? `${name}\n${month.year()}` : name;
  }

  return (
    <View style={{ backgroundColor: colors.row }}>
      <Row style={styles.heading}>
        <Text role="heading" variant="strong" color="label" style={styles.fill}>
          {year
            ? t("explore.monthsOf", { year })
            : t(unit === "year" ? "explore.byYear" : "explore.byMonth")}
        </Text>
        {year && (
          <Button
            kind="plain"
            label={t("explore.allYears")}
            onPress={() => onChange(undated)}
          />
        )}
      </Row>
      <ScrollView
        key={`${bars[0].period}/${bars.length}`}
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.bars}
        onContentSizeChange={showLatestInDates}
      >
        {bars.map(({ period, count }, i) => (
          <Touchable
            key={period}
            label={t("explore.bar", {
              period: periodName(period),
              records: t("common.records", { count }),
            })}
            aria-selected={period === chosen}
            onPress={() => toggle(period)}
            style={styles.bar}
          >
            <Bar
              count={count}
              most={most}
              caption={captionOf(period, i)}
              muted={!isInDates(period)}
            />
          </Touchable>
        ))}
      </ScrollView>
      <Separator />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  heading: { paddingLeft: space.md, minHeight: TARGET },
  bars: { flexGrow: 1, paddingHorizontal: space.md, paddingBottom: space.sm },
  bar: { flexGrow: 1, width: TARGET, justifyContent: "flex-start" },
});
