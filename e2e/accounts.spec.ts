import { expect, PASSWORD, test } from "./harness";

test("the first run welcomes a newcomer once, and signing up leads to Home", async ({
  app,
}) => {
  await app.open("");
  await app.button("Sign up").click();
  await app.field("Display name").fill("들꽃");
  await app.field("E-mail").fill("  Newcomer@Example.test ");
  await app.field("Password").fill(PASSWORD);
  await app.button("Sign up").click();
  await expect(app.tab("Home")).toHaveAttribute("aria-selected", "true");

  await app.open("");
  await expect(app.tab("Home")).toBeVisible();
  await expect(app.button("Look around")).toBeHidden();
});

test("a refusal shows inline and keeps the form", async ({ app, server }) => {
  const { email } = await server.signUp();
  await app.open("sign-in");
  await app.button("Sign in").click();
  await expect(app.text("Enter a valid e-mail address")).toBeVisible();

  await app.field("E-mail").fill(email);
  await app.field("Password").fill("not the password");
  await app.button("Sign in").click();
  await expect(app.text("Wrong e-mail or password")).toBeVisible();
  await expect(app.field("E-mail")).toHaveValue(email);

  await app.button("New here? Sign up").click();
  await app.field("Display name").fill("Second");
  await app.field("E-mail").fill(email.toUpperCase());
  await app.field("Password").fill(PASSWORD);
  await app.button("Sign up").click();
  await expect(
    app.text("An account with this e-mail already exists"),
  ).toBeVisible();
});

test("an unreachable server says Cannot connect and keeps the form", async ({
  app,
  server,
}) => {
  const { email } = await server.signUp();
  await app.open("sign-in");
  await app.field("E-mail").fill(email);
  await app.field("Password").fill(PASSWORD);
  await server.stop();
  await app.button("Sign in").click();
  await expect(app.text("Cannot connect")).toBeVisible();

  await server.restart();
  await app.button("Sign in").click();
  await expect(app.tab("Home")).toBeVisible();
});
