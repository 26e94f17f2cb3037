import fc from "fast-check";
import { useServer } from "../harness";
import { oddHeader, oddPairs, oddText, oddValue, rawBody } from "./malformed";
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

  const header = oddHeader.map(([name, value]) => ({
    headers: { [name]: value },
  }));
  const id = oddText.map((text) => ({
    path: template.replace(/{\w+}/g, encodeURIComponent(text.toWellFormed())),
  }));
  const search = () =>
    oddPairs(queryNames, oddText).map((pairs) => {
      const kept = Object.entries(query).filter(
        ([name]) => !pairs.some(([odd]) => odd === name),
      );
      return { query: [...kept, ...pairs] };
    });
  const fields = () =>
    oddPairs(fieldNames, oddValue).map((pairs) => ({
      body: { ...body, ...Object.fromEntries(pairs) },
    }));
  const raw = rawBody.map(([type, content]) => ({
    body: new Blob([content]),
    headers: { "Content-Type": type },
  }));

  // Repeated, so that a route is tried more often the more inputs it has.
  return [
    header,
    ...(template.includes("{") ? [id, id] : []),
    ...(isRead(route) ? [] : [raw, raw]),
    ...queryNames.flatMap(() => [search(), search()]),
    ...fieldNames.flatMap(() => [fields(), fields()]),
  ];
}

test.each(Object.keys(table))(
  "%s never answers malformed input with a 5xx",
  async (route) => {
    const scene = isRead(route) ? unchanging : await setScene(server, "public");
    const call = await wellFormedCall(route, scene);
    const spoilers = spoilersOf(route, call);
    // The owner would be refused these before the input is used.
    const caller = /suggestions$|agree$|leave$/.test(route)
      ? scene.stranger
      : scene.owner;

    await fc.assert(
      fc.asyncProperty(fc.oneof(...spoilers), async (spoiled) => {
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
      { seed, endOnFailure: true, numRuns: RUNS_PER_INPUT * spoilers.length },
    );
  },
);
