import { expect, type Locator, type Page } from "@playwright/test";
import { PASSWORD } from "../../apps/server/test/client";

/** What a person does with the app, in English. Earlier screens stay mounted, so only what is visible counts. */
export function driveApp(page: Page, serverUrl: string) {
  // A tab that was left still has a size, behind the current one.
  const uncovered = page.locator(':not([style*="z-index: -1"] *)');
  const onScreen = (found: Locator) =>
    found.and(uncovered).filter({ visible: true });
  const byRole = (role) => (name: string | RegExp) =>
    onScreen(page.getByRole(role, { name, exact: true }));
  const button = byRole("button");
  const tab = byRole("tab");
  const field = (label: string) =>
    onScreen(page.getByLabel(label, { exact: true }));
  const open = (route = "home") =>
    page.goto(`${process.env.APP_URL ?? serverUrl}/app/${route}`);

  return {
    page,
    open,
    button,
    tab,
    field,
    link: byRole("link"),
    text: (text: string | RegExp) =>
      onScreen(page.getByText(text, { exact: true })),
    records: () => onScreen(page.getByTestId("record")),
    setOffline: (offline: boolean) => page.context().setOffline(offline),

    /** Ends on Home. */
    async signIn({ email }, password = PASSWORD) {
      await open("sign-in");
      await field("E-mail").fill(email);
      await field("Password").fill(password);
      await button("Sign in").click();
      await expect(tab("Profile")).toBeVisible();
    },
  };
}

export type App = ReturnType<typeof driveApp>;
