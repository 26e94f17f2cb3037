import { useServer } from "../../../test/harness";

const local = useServer();
const production = useServer({
  NODE_ENV: "production",
  PUBLIC_URL: "https://deulpan.example.org",
});
const LOOKUP = "/weather?lat=35.553&lng=128.413&time=2026-05-01T00:30:00+09:00";

test("a local run gives the stand-in reading, labelled as such", async () => {
  expect((await local.guest.get(LOOKUP)).body).toEqual({
    condition: "clear",
    tempC: 20,
    source: "stand_in",
  });
});

test("production invents no reading", async () => {
  expect(await production.guest.get(LOOKUP)).toMatchObject({
    status: 503,
    body: { error: { code: "weather_unavailable" } },
  });
});

test("each wrong part of a lookup is named", async () => {
  const { status, body } = await local.guest.get(
    "/weather?lat=&lng=500&time=noon",
  );
  expect(status).toBe(422);
  expect(Object.keys(body.error.fields).sort()).toEqual(["lat", "lng", "time"]);
});
