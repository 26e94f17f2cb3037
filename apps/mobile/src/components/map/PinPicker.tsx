import { isInKorea, isWithin, type Bounds, type Point } from "@deulpan/domain";
import { regionAt } from "@deulpan/regions";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, ScrollView } from "react-native";
import { useFormats } from "../../hooks";
import type { MapHandle, Mark } from "../../platform/map";
import { Button, Icon, Text } from "../base";
import { InlineError, Sheet } from "../feedback";
import { TextField } from "../forms";
import { Column, Row } from "../layout";
import { parseTyped, splitPair, toTyped, type TypedPoint } from "./coordinates";
import { MapCanvas } from "./MapCanvas";
import { Dot, Pin } from "./Pin";
import { MAINLAND, viewAround } from "./views";

const axes = { lat: "map.latitude", lng: "map.longitude" } as const;

type PinPickerProps = {
  value: Point | null;
  /** Where the observer last recorded, which is often where they still are. */
  lastPlace: Point | null;
  onPick: (point: Point) => void;
  onClose: () => void;
};

/** Gives a place with no GPS fix, no tiles and no signal. */
export function PinPicker({
  value,
  lastPlace,
  onPick,
  onClose,
}: PinPickerProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const map = useRef<MapHandle>(null);
  const inSight = useRef<Bounds>(MAINLAND);
  const [typed, setTyped] = useState(() => toTyped(value));
  const [submitted, setSubmitted] = useState(false);
  const { data: point, error } = parseTyped(typed);
  const blank = typed.lat === "" && typed.lng === "";
  const start = value ?? lastPlace;

  const marks: Mark[] = [];
  // Between borders the outlines show nothing else to go by.
  if (lastPlace)
    marks.push({
      id: "last",
      point: lastPlace,
      label: t("map.lastPlace"),
      icon: <Dot />,
    });
  if (point)
    marks.push({ id: "pin", point, label: t("map.pin"), icon: <Pin /> });

  function reveal(place: Point | undefined): void {
    if (place && !isWithin(place, inSight.current))
      map.current?.show(viewAround(place));
  }

  function type(change: Partial<TypedPoint>): void {
    const next = { ...typed, ...change };
    setTyped(next);
    // A half-typed longitude such as "12" would fling the map to Africa.
    const place = parseTyped(next).data;
    if (place && isInKorea(place)) reveal(place);
  }

  function errorOf(axis: keyof Point): string | null {
    const issue = error?.issues.find(({ path }) => path[0] === axis);
    return issue && submitted && !blank ? formats.problem(issue.message) : null;
  }

  function submit(): void {
    setSubmitted(true);
    if (!point) return;
    onClose();
    onPick(point);
  }

  return (
    <Sheet full title={t("map.pinTitle")} onClose={onClose}>
      <MapCanvas
        ref={map}
        initialBounds={start ? viewAround(start) : MAINLAND}
        marks={marks}
        onPress={(place) => setTyped(toTyped(place))}
        onSettle={({ bounds }) => (inSight.current = bounds)}
      />
      <ScrollView keyboardShouldPersistTaps="handled" style={{ flexGrow: 0 }}>
        <Column padded gap="sm">
          <PlaceName point={point} />
          <Row style={{ alignItems: "flex-start" }}>
            {(["lat", "lng"] as const).map((axis) => (
              <Column key={axis} fill>
                <TextField
                  label={t(axes[axis])}
                  value={typed[axis]}
                  error={errorOf(axis)}
                  // Neither decimal pad has a minus sign.
                  keyboardType={
                    Platform.OS === "ios"
                      ? "numbers-and-punctuation"
                      : "numeric"
                  }
                  onChangeText={(text) =>
                    type(splitPair(text) ?? { [axis]: text })
                  }
                  onBlur={() => reveal(point)}
                />
              </Column>
            ))}
          </Row>
          {submitted && blank && (
            <InlineError message={formats.problem("placeRequired")} />
          )}
          {lastPlace && (
            <Button
              kind="outlined"
              icon="time-outline"
              label={t("map.lastPlace")}
              onPress={() => {
                setTyped(toTyped(lastPlace));
                reveal(lastPlace);
              }}
            />
          )}
          <Button label={t("map.usePlace")} onPress={submit} />
        </Column>
      </ScrollView>
    </Sheet>
  );
}

type PlaceNameProps = { point: Point | undefined };

function PlaceName({ point }: PlaceNameProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const abroad = point && !isInKorea(point);
  return (
    <Row gap="xs" aria-live="polite">
      <Icon
        name={abroad ? "warning-outline" : "location-outline"}
        size={18}
        color={abroad ? "warning" : "accent"}
      />
      <Text
        variant={point ? "strong" : "body"}
        color={abroad ? "warning" : "text"}
        style={{ flex: 1 }}
      >
        {point
          ? formats.place({ ...point, regionCode: regionAt(point) })
          : t("map.pinHint")}
      </Text>
    </Row>
  );
}
