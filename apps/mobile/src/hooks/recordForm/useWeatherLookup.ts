import { useEffect, useState } from "react";
import { api } from "../../store/api";
import {
  NO_WEATHER,
  provenanceNow,
  weatherKeyOf,
} from "../../store/recordForm";
import { useOnline } from "../useOnline";
import { changeValues, useProvenance, useRecordForm } from "./useFormValues";

/** Looks up the weather for the find's place and hour, until the observer sets it. True when the lookup failed. */
export function useWeatherLookup(): boolean {
  const { getValues, setValue } = useRecordForm();
  const { spot, observedAt } = useProvenance();
  const online = useOnline();
  const key = spot && weatherKeyOf(spot, observedAt);
  const [failedKey, setFailedKey] = useState<string>();

  useEffect(() => {
    const values = getValues();
    if (values.weatherSource === "observer" || values.weatherKey === key)
      return;
    // A reading for another place or hour would be wrong.
    changeValues({ setValue }, { ...NO_WEATHER, weatherKey: null });
    const find = provenanceNow(values);
    if (!find.spot || !key || !online) return;

    let wanted = true;
    api.weather.at(find.spot, find.observedAt).then(
      ({ condition, tempC, source }) => {
        if (!wanted || getValues("weatherSource") === "observer") return;
        changeValues(
          { setValue },
          {
            weatherCondition: condition,
            tempC: String(tempC ?? ""),
            weatherSource: source,
            weatherKey: key,
          },
        );
      },
      () => setFailedKey(key),
    );
    return () => {
      wanted = false;
    };
  }, [key, online, getValues, setValue]);

  return !online || failedKey === key;
}
