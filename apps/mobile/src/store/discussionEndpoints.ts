import type {
  Comment,
  LiveEvent,
  NewComment,
  Page,
  Suggestion,
} from "@deulpan/domain";
import { api } from "./api";
import { allPages, attempt, cursorPages, serverApi } from "./serverApi";
import { store } from "./store";

const endpoints = serverApi.injectEndpoints({
  endpoints: (build) => ({
    suggestions: build.query<Suggestion[], string>({
      queryFn: (id) =>
        attempt(allPages((page) => api.suggestions.list(id, page))),
      providesTags: (_items, _error, id) => [{ type: "Suggestions", id }],
    }),
    comments: build.infiniteQuery<Page<Comment>, string, string>({
      infiniteQueryOptions: cursorPages,
      queryFn: ({ queryArg, pageParam }) =>
        attempt(
          api.comments.list(queryArg, { cursor: pageParam || undefined }),
        ),
      providesTags: (_pages, _error, id) => [{ type: "Comments", id }],
    }),
  }),
});

export const { useSuggestionsQuery, useCommentsInfiniteQuery } = endpoints;

function refresh(
  id: string,
  ...types: ("Record" | "Suggestions" | "Comments")[]
): void {
  store.dispatch(
    serverApi.util.invalidateTags(types.map((type) => ({ type, id }))),
  );
}

export function refreshDiscussion(recordId: string): void {
  refresh(recordId, "Record", "Suggestions", "Comments");
}

/** Waits for a suggestion, an agreement or an acceptance, any of which may rename the record. */
export async function changeNaming(call: Promise<Suggestion>): Promise<void> {
  refresh((await call).observationId, "Record", "Suggestions");
}

function editComments(
  recordId: string,
  edit: (pages: Page<Comment>[]) => void,
): void {
  store.dispatch(
    endpoints.util.updateQueryData("comments", recordId, ({ pages }) =>
      edit(pages),
    ),
  );
}

// Shown at once, even while earlier pages are still unread.
function showComment(comment: Comment): void {
  editComments(
    comment.observationId,
    (pages) => void pages.at(-1)?.items.push(comment),
  );
  // A read still on its way may be older than the comment, and would replace it.
  const { isLoading } = endpoints.endpoints.comments.select(
    comment.observationId,
  )(store.getState());
  if (isLoading) refresh(comment.observationId, "Comments");
}

export async function addComment(
  recordId: string,
  comment: NewComment,
): Promise<void> {
  showComment(await api.comments.create(recordId, comment));
}

export async function deleteComment({
  id,
  observationId,
}: Comment): Promise<void> {
  await api.comments.remove(id);
  editComments(observationId, (pages) => {
    for (const page of pages)
      page.items = page.items.filter((comment) => comment.id !== id);
  });
}

/** Oldest first and each once, though one may come by answer, by socket and by page. */
export function commentsIn(pages: Page<Comment>[]): Comment[] {
  const byId = new Map(
    pages.flatMap((page) => page.items).map((comment) => [comment.id, comment]),
  );
  return [...byId.values()]
    .filter((comment) => !comment.deleted)
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}

export function applyLiveEvent({ type, data }: LiveEvent): void {
  if (type === "comment.created") showComment(data);
  else refresh(data.observationId, "Record", "Suggestions");
}
