import { LIVE_GONE_CODE } from "@deulpan/domain";
import { sql } from "kysely";
import { watch } from "../../../test/community";
import { startTestServer } from "../../../test/harness";

const onPostgres = process.env.TEST_DATABASE_URL ? describe : describe.skip;

onPostgres("two instances (needs TEST_DATABASE_URL)", () => {
  let first, second, owner, id, path;

  beforeAll(async () => {
    first = await startTestServer();
    second = await startTestServer(first.env);
    owner = await first.signUp("숲".repeat(30));
  });
  beforeEach(async () => {
    ({ id } = await owner.record());
    path = `/observations/${id}`;
  });
  afterAll(async () => {
    await second.close();
    await first.close();
  });

  test("the longest comments reach the watchers of both, once each", async () => {
    const watchers = [await watch(first, id), await watch(second, id)];
    const texts = ["숲", "🐦", "\u0001"].map((letter) => letter.repeat(1000));
    for (const text of texts) await owner.post(`${path}/comments`, { text });
    for (const watcher of watchers) {
      const events = await watcher.received(3);
      expect(events.map(({ data }) => data.text)).toEqual(texts);
    }
  });

  test("turning private on one closes a stranger's socket on the other", async () => {
    const watcher = await watch(second, id);
    await owner.patch(path, { visibility: "private" });
    expect(await watcher.closed).toBe(LIVE_GONE_CODE);
  });

  test("after a dropped listener, watchers are told to reconnect and events flow again", async () => {
    const before = await watch(second, id);
    await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query like 'listen %'`.execute(
      first.services.db,
    );
    expect(await before.closed).toBe(1012);

    const after = await watch(second, id);
    await owner.post(`${path}/comments`, { text: "Back" });
    expect(await after.received(1)).toMatchObject([{ data: { text: "Back" } }]);
  });
});
