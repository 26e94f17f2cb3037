import { buildObservation } from "@deulpan/domain/fixtures";
import {
  faults,
  idsOf,
  MINUTE,
  recordElsewhere,
  startPhone,
  until,
  useServer,
} from "./phone";

const server = useServer();
const CHANGES = "GET /me/observations/changes";

async function phoneWith(count, kind?, content?) {
  const phone = await startPhone(server);
  return [phone, await recordElsewhere(phone.account, count, kind, content)];
}

function cursorsAsked(phone) {
  return phone.sent(CHANGES).map(({ path }) => /cursor=(\w+)/.exec(path)?.[1]);
}

test("a new phone fills itself, follows the other phone, and shows it all offline", async () => {
  const [phone, [kept, edited, deleted]] = await phoneWith(3, "photo", {
    visibility: "private",
  });
  await phone.goOnline();
  const untouched = phone.record(kept.id);

  const { observations } = phone.account.elsewhere;
  await observations.update(edited.id, {
    observedAt: "2026-06-01T10:00:00+09:00",
  });
  await observations.remove(deleted.id);
  await phone.notebook.syncNow();
  expect(phone.record(kept.id)).toBe(untouched);

  phone.goOffline();
  await phone.restart();
  const { records } = phone.shown();
  expect(idsOf(records)).toEqual([edited.id, kept.id]);
  expect(records.map(({ media }) => media[0].thumbFileName).sort()).toEqual(
    [...phone.disk.keys()].sort(),
  );
});

describe("a download of 250 records", () => {
  let account;
  beforeAll(async () => {
    account = await server.addAccount();
    await recordElsewhere(account, 250);
  });

  async function stoppedAfter200() {
    const phone = await startPhone(server, { account });
    phone.on(CHANGES, (_, pass) => pass(), 2);
    phone.on(CHANGES, faults.unreachable, Infinity);
    await phone.goOnline();
    expect(phone.shown().records).toHaveLength(200);
    phone.mendLink();
    phone.requests.length = 0;
    return phone;
  }

  test("that stops after 200 goes on by itself", async () => {
    const phone = await stoppedAfter200();
    phone.clock.advance(MINUTE);
    await until(() => phone.shown().records.length === 250);
    expect(cursorsAsked(phone)).toEqual([expect.any(String)]);
  });

  test("that is killed after 200 resumes, and deletes nothing", async () => {
    const phone = await stoppedAfter200();
    await phone.restart();
    expect(phone.shown().records).toHaveLength(200);
    await phone.notebook.syncDue();
    expect(phone.shown().records).toHaveLength(250);
    expect(cursorsAsked(phone)).not.toContain(undefined);
  });

  test.each([
    ["a corrupt chunk", 200, (values, keys) => values.set(keys[1], '{"writer')],
    [
      "a missing last chunk",
      200,
      (values, keys) => values.delete(keys.find((key) => key.endsWith("/4"))),
    ],
    [
      "a corrupt cursor",
      250,
      (values, keys) =>
        values.set(
          keys.find((key) => key.endsWith("head")),
          "",
        ),
    ],
    [
      "a chunk that another tab overwrote",
      200,
      (values, keys) => values.set(keys[0], '{"writer":"tab","records":[]}'),
    ],
  ])("is fetched again after %s", async (_, readable, spoil) => {
    const phone = await startPhone(server, { account });
    await phone.goOnline();
    phone.goOffline();
    spoil(phone.values, phone.keys("copy"));
    await phone.restart();
    expect(phone.shown().records).toHaveLength(readable);

    await phone.goOnline();
    phone.requests.length = 0;
    await phone.restart();
    expect(phone.shown().records).toHaveLength(250);
    await phone.notebook.syncDue();
    expect(cursorsAsked(phone)).not.toContain(undefined);
  });
});

test("a cursor that the server does not know starts the download afresh", async () => {
  const [phone] = await phoneWith(1);
  await phone.goOnline();
  phone.goOffline();
  const head = phone.keys("copy").find((key) => key.endsWith("head"));
  phone.values.set(
    head,
    JSON.stringify({ ...JSON.parse(phone.values.get(head)), cursor: "?" }),
  );
  await recordElsewhere(phone.account, 1);
  await phone.restart();
  await phone.goOnline();
  expect(phone.shown().records).toHaveLength(2);
});

test("a thumbnail whose signed address has expired is fetched from a fresh one", async () => {
  const [phone, [{ id }]] = await phoneWith(1, "photo", {
    visibility: "private",
  });
  phone.on(CHANGES, async (_, pass) => {
    const answer = await pass();
    return {
      ...answer,
      body: answer.body.replace(/expires=\d+/g, "expires=1"),
    };
  });
  await phone.goOnline();
  expect(phone.sent(`GET /observations/${id}`)).toHaveLength(1);
  expect(phone.disk.has(phone.record(id).media[0].thumbFileName)).toBe(true);
});

test("a thumbnail that hangs is given up, and tried again later", async () => {
  const [phone, [{ id }]] = await phoneWith(1, "photo");
  phone.on("GET /media", faults.silence, 2);
  const run = phone.goOnline();
  for (const asked of [1, 2]) {
    await until(() => phone.sent("GET /media").length === asked);
    phone.clock.advance(MINUTE);
  }
  await run;
  await phone.wait(MINUTE);
  expect(phone.record(id).media[0].thumbFileName).not.toBeNull();
});

test("another observer's record is never taken into the notebook", async () => {
  const phone = await startPhone(server);
  await phone.notebook.absorb(buildObservation());
  expect(phone.shown().records).toEqual([]);
});
