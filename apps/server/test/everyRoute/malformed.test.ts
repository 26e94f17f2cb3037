import fc from "fast-check";
import { useServer } from "../harness";
import {
  oddHeader,
  oddPairs,
  oddText,
  oddValue,
  rawBody,
  worstValues,
} from "./malformed";
import { setScene } from "./scene";
import { isRead, publishedRoutes, table, wellFormedCall } from "./table";

// FUZZ_SEED and FUZZ_RUNS look further than the run that every commit gets.
const seed = Number(process.env.FUZZ_SEED ?? 1);
const RUNS_PER_INPUT = Number(process.env.FUZZ_RUNS ?? 8);

const server = useServer();
let operations, unchanging;

beforeAll(async () => {
  operations = await publishedRoutes(server);
  unchanging = await setScene(server, "public");
});

/** Ways to spoil a well-formed call: each gives the parts to put in place of its own. */
function spoilersOf(route: string, { template, query, body }) {
  const { parameters = [], requestBody } = operations[route];
  const queryNames = parameters
    .filter((one) => one.in === "query")
    .map(({ name }) => name);
  const fieldNames = Object.keys(
    requestBody?.content["application/json"].schema.properties ?? {},
  );
  const idNames = template.match(/{\w+}/g) ?? [];

  function withId(text) {
    return {
      path: template.replace(/{\w+}/g, encodeURIComponent(text.toWellFormed())),
    };
  }
  function withQuery(pairs) {
    const kept = Object.entries(query).filter(
      ([name]) => !pairs.some(([odd]) => odd === name),
    );
    return { query: [...kept, ...pairs] };
  }
  function withFields(pairs) {
    return { body: { ...body, ...Object.fromEntries(pairs) } };
  }
  const header = oddHeader.map(([name, value]) => ({
    headers: { [name]: value },
  }));
  const raw = rawBody.map(([type, content]) => ({
    body: new Blob([content]),
    headers: { "Content-Type": type },
  }));

  return {
    // One fault at a time, or the first refusal would hide the rest.
    always: [
      ...idNames.flatMap(() => worstValues.map(String).map(withId)),
      ...queryNames.flatMap((name) =>
        worstValues.map((value) => withQuery([[name, value]])),
      ),
      ...fieldNames.flatMap((name) =>
        worstValues.map((value) => withFields([[name, value]])),
      ),
    ],
    // One for each input, so that a route is tried more often the more it has.
    random: [
      header,
      ...(isRead(route) ? [] : [raw, raw]),
      ...idNames.map(() => oddText.map(withId)),
      ...queryNames.map(() => oddPairs(queryNames, oddText).map(withQuery)),
      ...fieldNames.map(() => oddPairs(fieldNames, oddValue).map(withFields)),
    ],
  };
}

test.each(Object.keys(table))(
  "%s never answers malformed input with a 5xx",
  async (route) => {
    const scene = isRead(route) ? unchanging : await setScene(server, "public");
    const call = await wellFormedCall(route, scene);
    const { always, random } = spoilersOf(route, call);
    // The owner would be refused these before the input is used.
    const caller = /suggestions$|agree$|leave$/.test(route)
      ? scene.stranger
      : scene.owner;

    await fc.assert(
      fc.asyncProperty(fc.oneof(...random), async (spoiled) => {
        const { method, path, query, body, headers } = { ...call, ...spoiled };
        const isJson =
          body && !(body instanceof Blob || body instanceof FormData);
        const answer = await fetch(
          `${server.url}${path}?${new URLSearchParams(query)}`,
          {
            method,
            redirect: "manual",
            headers: {
              Authorization: `Bearer ${caller.token}`,
              ...(isJson && { "Content-Type": "application/json" }),
              ...headers,
            },
            body: isJson ? JSON.stringify(body) : body,
          },
        );
        await answer.arrayBuffer();
        expect(answer.status).toBeLessThan(500);
      }),
      {
        seed,
        endOnFailure: true,
        examples: always.map((spoiled) => [spoiled]),
        numRuns: always.length + RUNS_PER_INPUT * random.length,
      },
    );
  },
);
