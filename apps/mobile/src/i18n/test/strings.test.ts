import { buildObservation } from "@deulpan/domain/fixtures";
import { createFormats, i18n } from "..";
import * as strings from "../strings";

function flatten(texts, path) {
  return typeof texts === "string"
    ? [[path, texts]]
    : Object.entries(texts).flatMap(([key, inner]) =>
        flatten(inner, `${path}.${key}`),
      );
}

function textsIn(language) {
  return Object.entries(strings).flatMap(([area, texts]) =>
    flatten(texts[language], area),
  );
}

const formatsIn = (language) =>
  createFormats(i18n.getFixedT(language), language);

// Capitals alone, such as GPS, are written so in Korean too.
test("nothing is left in English on a Korean screen", () => {
  const untranslated = textsIn("ko").filter(
    ([path, text]) =>
      !path.startsWith("common.formats") &&
      !/[가-힣]/.test(text) &&
      /[a-z]{3}/.test(text.replace(/{{.*?}}/g, "")),
  );
  expect(untranslated).toEqual([]);
});

test("Korean texts ask only for values that the English ones are given", () => {
  const english = Object.fromEntries(textsIn("en"));
  const strays = textsIn("ko").filter(([path, text]) =>
    [...text.matchAll(/{{(\w+)/g)].some(
      ([placeholder, name]) =>
        name !== "count" && !english[path].includes(placeholder),
    ),
  );
  expect(strays).toEqual([]);
});

test("a record shows the clock of the place where it was made", () => {
  const { observedAt } = buildObservation();
  expect(formatsIn("en").observedTime(observedAt)).toBe("1 May 2026, 00:30");
  expect(formatsIn("ko").observedTime(observedAt)).toBe("2026년 5월 1일 00:30");
});

test("a place is its district, or says why it has none", () => {
  const { place } = formatsIn("ko");
  expect(place(buildObservation())).toBe("경상남도 창녕군");
  expect(place({ regionCode: null, lat: 36, lng: 125 })).toBe("행정구역 밖");
  expect(place({ regionCode: null, lat: 35.68, lng: 139.76 })).toBe("국외");
});
