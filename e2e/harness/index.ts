import { test as base, expect, type BrowserContext } from "@playwright/test";
import { driveApp, type App } from "./app";
import { launchServer } from "./server";

export { expect, type App };
export { makePhoto, PASSWORD } from "../../apps/server/test/client";

type Fixtures = {
  server: Awaited<ReturnType<typeof launchServer>>;
  app: App;
  /** Another phone, with a store of its own. */
  newDevice: () => Promise<App>;
};

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async server({}, provide) {
    const server = await launchServer();
    await provide(server);
    await server.close();
  },

  async app({ page, server }, provide) {
    const uncaught = [];
    page.on("pageerror", (error) => uncaught.push(error.stack));
    await provide(driveApp(page, server.url));
    expect(uncaught, "uncaught errors in the app").toEqual([]);
  },

  async newDevice({ browser, server }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return driveApp(await context.newPage(), server.url);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
