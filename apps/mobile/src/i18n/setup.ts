import dayjs from "dayjs";
import "dayjs/locale/ko";
import relativeTime from "dayjs/plugin/relativeTime";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { deviceLanguage } from "../platform/locale";
import * as strings from "./strings";

export const languages = ["ko", "en"] as const;
export type Language = (typeof languages)[number];

type Translation = {
  [Area in keyof typeof strings]: (typeof strings)[Area]["en"];
};

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

function resourcesFor(language: Language) {
  const areas = Object.entries(strings).map(([area, texts]) => [
    area,
    texts[language],
  ]);
  return { translation: Object.fromEntries(areas) };
}

dayjs.extend(relativeTime);

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: deviceLanguage(),
  resources: { ko: resourcesFor("ko"), en: resourcesFor("en") },
  initAsync: false,
  // React shows text as text already.
  interpolation: { escapeValue: false },
});
