import { expect } from "@playwright/test";
import type { App } from "./app";
import { makeSound } from "./clips";

/** Posts `count` records, each with a tiny sound unless `describe` gives it media. */
export async function postRecords(person, count, describe?) {
  const sound = makeSound(0.01);
  let next = 0;
  async function post() {
    while (next < count) {
      const n = next++;
      const fields = await describe?.(n);
      const media = fields?.media ?? [(await person.upload(sound)).body];
      await person.record({ ...fields, media });
    }
  }
  await Promise.all(Array.from({ length: 8 }, post));
}

/** All that the app has written to its key-value store, as one text. */
export function storedText({ page }: App): Promise<string> {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        const opening = indexedDB.open("deulpan-values");
        opening.onsuccess = () => {
          const values = opening.result
            .transaction("values")
            .objectStore("values")
            .getAll();
          values.onsuccess = () => resolve(values.result.join());
        };
      }),
  );
}

/** Starts the app afresh with no signal. A phone holds the app's own files, so those are still served. Answers the way to reconnect. */
export async function coldStartOffline(app: App, route: string) {
  await app.page.route("**/app/**", async (request) =>
    request.fulfill({ response: await request.fetch() }),
  );
  await app.page.addInitScript(() =>
    Object.defineProperty(navigator, "onLine", {
      value: false,
      writable: true,
    }),
  );
  await app.setOffline(true);
  await app.open(route);
  return async () => {
    await app.setOffline(false);
    await app.page.evaluate(() => {
      Object.assign(navigator, { onLine: true });
      dispatchEvent(new Event("online"));
    });
  };
}

/** What a person does with the list on screen. */
export function driveList({ page, records }: App) {
  const list = page.getByTestId("record-list").filter({ visible: true });
  return {
    /** Scrolls down until the row with this text is in the middle. Answers the most rows that were ever mounted. */
    async scrollTo(text: string) {
      let mostMounted = 0;
      await expect(async () => {
        const { mounted, found } = await list.evaluate(stepTowards, text);
        mostMounted = Math.max(mostMounted, mounted);
        expect(found, `a row with "${text}"`).toBe(true);
      }).toPass({ intervals: [40], timeout: 90_000 });
      await expect(records().filter({ hasText: text })).toBeInViewport();
      return mostMounted;
    },
    scrollToShare: (share: number) =>
      list.evaluate(
        (element, share) => (element.scrollTop = share * element.scrollHeight),
        share,
      ),
  };
}

// Looks and scrolls in one go, and no further than what is mounted, so that a slow machine skips no row.
function stepTowards(list: Element, text: string) {
  const rows = [...list.querySelectorAll('[data-testid="record"]')];
  const wanted = rows.find((row) => row.textContent.includes(text));
  const topOf = (element: Element) => element.getBoundingClientRect().top;
  if (wanted) wanted.scrollIntoView({ block: "center" });
  else list.scrollTop += Math.max(...rows.map(topOf)) - topOf(list);
  return { mounted: rows.length, found: wanted !== undefined };
}
