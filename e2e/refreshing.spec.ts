import { expect, test } from "./harness";

test("Refresh on Profile brings what another phone did, and says when the server is out of reach", async ({
  app,
  server,
}) => {
  const owner = await server.signUp();
  const plant = await owner.record({ taxonGroup: "plant" });
  await app.signIn(owner);
  await app.tab("Profile").click();
  await expect(app.link(/Plant/)).toBeVisible();

  await owner.record({ taxonGroup: "bird" });
  await owner.delete(`/observations/${plant.id}`);
  await app.button("Refresh").click();
  await expect(app.link(/Bird/)).toBeVisible();
  await expect(app.link(/Plant/)).toBeHidden();

  await server.stop();
  await app.button("Refresh").click();
  await expect(app.text("Cannot connect")).toBeVisible();
  await expect(app.link(/Bird/)).toBeVisible();
});

test("Refresh on an observer's page brings their new record and count", async ({
  app,
  server,
}) => {
  const observer = await server.signUp();
  await observer.record();
  await app.open(`observers/${observer.id}`);
  await expect(app.text(/^1 record ·/)).toBeVisible();
  await expect(app.records()).toHaveCount(1);

  await observer.record();
  await app.button("Refresh").click();
  await expect(app.text(/^2 records ·/)).toBeVisible();
  await expect(app.records()).toHaveCount(2);
});
