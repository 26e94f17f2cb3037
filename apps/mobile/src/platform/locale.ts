import { getLocales } from "expo-localization";

/** The first of the device's languages that the app speaks. */
export function deviceLanguage(): "ko" | "en" {
  const spoken = getLocales()
    .map(({ languageCode }) => languageCode)
    .find((code) => code === "ko" || code === "en");
  return spoken ?? "en";
}
