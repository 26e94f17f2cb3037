import { expect, type Page } from "@playwright/test";
import { PASSWORD } from "../../apps/server/test/client";

/** What a person does with the app, in English. Earlier screens stay mounted, so only what is visible counts. */
export function driveApp(page: Page, serverUrl: string) {
  const byRole = (role) => (name: string | RegExp) =>
    page.getByRole(role, { name, exact: true }).filter({ visible: true });
  const button = byRole("button");
  const tab = byRole("tab");
  const field = (label: string) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true });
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
      page.getByText(text, { exact: true }).filter({ visible: true }),
    records: () => page.getByTestId("record").filter({ visible: true }),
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
