import { expect } from "@playwright/test";
import type { App } from "./app";

/** What a person does in the record form. */
export function driveForm({ page, button, field }: App) {
  return {
    /** `files` as Playwright's file chooser takes them. */
    async attach(source: "Camera" | "Gallery" | "Video", files) {
      const chooser = page.waitForEvent("filechooser");
      await button(source).click();
      await (await chooser).setFiles(files);
    },
    async describe(group: string, habitat: string) {
      await field("Taxon group").selectOption({ label: group });
      await field("Habitat").selectOption({ label: habitat });
    },
    /** In the pin picker, once it is open. */
    async typePin({ lat, lng }) {
      await field("Latitude").fill(String(lat));
      await field("Longitude").fill(String(lng));
      await button("Use this place").click();
    },
    async save() {
      await button("Save").click();
      await expect(page).toHaveURL(/\/records\//);
    },
  };
}
