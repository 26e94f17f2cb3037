import { ApiError, type ApiFailure } from "@deulpan/api-client";
import { limits, type Page, type PageQuery } from "@deulpan/domain";
import { createApi, fakeBaseQuery } from "@reduxjs/toolkit/query/react";

export const serverTags = [
  "Record",
  "Records",
  "Suggestions",
  "Comments",
  "Mission",
  "Missions",
  "User",
] as const;

/** The cache of what the server says. Each area injects its own endpoints. */
export const serverApi = createApi({
  reducerPath: "server",
  baseQuery: fakeBaseQuery<ApiFailure>(),
  refetchOnReconnect: true,
  tagTypes: serverTags,
  endpoints: () => ({}),
});

/** Turns a call of the API client into a `queryFn`'s result. */
export async function attempt<Data>(
  call: Promise<Data>,
): Promise<{ data: Data } | { error: ApiFailure }> {
  try {
    return { data: await call };
  } catch (error) {
    if (error instanceof ApiError) return { error: error.failure };
    throw error;
  }
}

/** The failure behind a hook's `error`, or behind a rejected call. */
export function failureOf(error: unknown): ApiFailure | null {
  if (error instanceof ApiError) return error.failure;
  return typeof error === "object" && error !== null && "kind" in error
    ? (error as ApiFailure)
    : null;
}

/** Deleted, or no longer shown to this reader. */
export function isGone(error: unknown): boolean {
  const failure = failureOf(error);
  return failure?.kind === "answered" && [404, 410].includes(failure.status);
}

/** How an infinite query walks the server's lists. The first page has no cursor. */
export const cursorPages = {
  initialPageParam: "",
  getNextPageParam: (page: Page<unknown>) => page.nextCursor,
};

/** Every item of a list that is short by its nature. */
export async function allPages<Item>(
  fetchPage: (query: PageQuery) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ limit: limits.pageItems, cursor });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
