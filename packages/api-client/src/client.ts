import {
  accountSchema,
  commentSchema,
  mediaSchema,
  missionSchema,
  observationChangesSchema,
  observationSchema,
  pageSchema,
  recordMapSchema,
  recordSummarySchema,
  sessionSchema,
  speciesDetailSchema,
  suggestionSchema,
  toFilterQuery,
  userSchema,
  weatherSchema,
  type MagicLinkRequest,
  type MissionPatch,
  type MissionTab,
  type NewComment,
  type NewMission,
  type NewObservation,
  type NewSuggestion,
  type ObservationPatch,
  type PageQuery,
  type Point,
  type ProfileChanges,
  type RecordFilter,
  type RecordSort,
  type SignIn,
  type SignUp,
} from "@deulpan/domain";
import {
  createTransport,
  type ApiOptions,
  type StoredFile,
  type UploadOptions,
} from "./transport";

const observationPage = pageSchema(observationSchema);
const suggestionPage = pageSchema(suggestionSchema);
const commentPage = pageSchema(commentSchema);
const missionPage = pageSchema(missionSchema);
const userPage = pageSchema(userSchema);

// Ids arrive from links too, so they are escaped like any other text.
function path(parts: TemplateStringsArray, ...ids: string[]): string {
  return String.raw(parts, ...ids.map(encodeURIComponent));
}

export function createApiClient(options: ApiOptions) {
  const { json, empty, upload, raw } = createTransport(options);

  return {
    /** A full address for a path that the server gave or serves. */
    absoluteUrl: (url: string) =>
      url.startsWith("/") ? options.baseUrl + url : url,

    auth: {
      signUp: (data: SignUp) =>
        json(sessionSchema, "POST", "/auth/signup", { data }),
      signIn: (data: SignIn) =>
        json(sessionSchema, "POST", "/auth/login", { data }),
      requestLink: (data: MagicLinkRequest) =>
        empty(202, "POST", "/auth/magic-link", { data }),
      redeemLink: (token: string) =>
        json(sessionSchema, "POST", "/auth/magic-link/redeem", {
          data: { token },
        }),
      signOut: () => empty(204, "POST", "/auth/logout"),
    },

    me: {
      get: () => json(accountSchema, "GET", "/me"),
      update: (data: ProfileChanges) =>
        json(accountSchema, "PATCH", "/me", { data }),
      remove: () => empty(204, "DELETE", "/me"),
      changes: (params: PageQuery) =>
        json(observationChangesSchema, "GET", "/me/observations/changes", {
          params,
        }),
    },

    users: {
      get: (id: string) => json(userSchema, "GET", path`/users/${id}`),
      search: (q: string) => json(userPage, "GET", "/users", { params: { q } }),
    },

    media: {
      upload: (id: string, file: StoredFile, progress?: UploadOptions) =>
        upload(mediaSchema, "/media", { fields: { id }, file }, progress),
    },

    observations: {
      create: (data: NewObservation, signal?: AbortSignal) =>
        json(observationSchema, "POST", "/observations", { data, signal }),
      get: (id: string, signal?: AbortSignal) =>
        json(observationSchema, "GET", path`/observations/${id}`, { signal }),
      update: (id: string, data: ObservationPatch, signal?: AbortSignal) =>
        json(observationSchema, "PATCH", path`/observations/${id}`, {
          data,
          signal,
        }),
      remove: (id: string, signal?: AbortSignal) =>
        empty(204, "DELETE", path`/observations/${id}`, { signal }),
      list: (filter: RecordFilter, page?: PageQuery & { sort?: RecordSort }) =>
        json(observationPage, "GET", "/observations", {
          params: { ...toFilterQuery(filter), ...page },
        }),
      map: (filter: RecordFilter, zoom: number) =>
        json(recordMapSchema, "GET", "/observations/map", {
          params: { ...toFilterQuery(filter), zoom },
        }),
      summary: (filter: RecordFilter) =>
        json(recordSummarySchema, "GET", "/observations/summary", {
          params: toFilterQuery(filter),
        }),
      liveUrl: (id: string) =>
        options.baseUrl.replace(/^http/, "ws") + path`/observations/${id}/live`,
      shareUrl: (id: string) => options.baseUrl + path`/r/${id}`,
    },

    suggestions: {
      list: (observationId: string, params?: PageQuery) =>
        json(
          suggestionPage,
          "GET",
          path`/observations/${observationId}/suggestions`,
          { params },
        ),
      create: (observationId: string, data: NewSuggestion) =>
        json(
          suggestionSchema,
          "POST",
          path`/observations/${observationId}/suggestions`,
          { data },
        ),
      agree: (id: string) =>
        json(suggestionSchema, "POST", path`/suggestions/${id}/agree`),
      accept: (id: string) =>
        json(suggestionSchema, "POST", path`/suggestions/${id}/accept`),
    },

    comments: {
      list: (observationId: string, params?: PageQuery) =>
        json(
          commentPage,
          "GET",
          path`/observations/${observationId}/comments`,
          { params },
        ),
      create: (observationId: string, data: NewComment) =>
        json(
          commentSchema,
          "POST",
          path`/observations/${observationId}/comments`,
          { data },
        ),
      remove: (id: string) => empty(204, "DELETE", path`/comments/${id}`),
    },

    missions: {
      list: (tab: MissionTab, page?: PageQuery) =>
        json(missionPage, "GET", "/missions", { params: { tab, ...page } }),
      get: (id: string) => json(missionSchema, "GET", path`/missions/${id}`),
      create: (data: NewMission) =>
        json(missionSchema, "POST", "/missions", { data }),
      update: (id: string, data: MissionPatch) =>
        json(missionSchema, "PATCH", path`/missions/${id}`, { data }),
      join: (id: string) =>
        json(missionSchema, "POST", path`/missions/${id}/join`),
      leave: (id: string) =>
        json(missionSchema, "POST", path`/missions/${id}/leave`),
      close: (id: string) =>
        json(missionSchema, "POST", path`/missions/${id}/close`),
      removeRecord: (id: string, observationId: string) =>
        empty(
          204,
          "DELETE",
          path`/missions/${id}/observations/${observationId}`,
        ),
      shareUrl: (id: string) => options.baseUrl + path`/m/${id}`,
    },

    species: {
      get: (id: string) =>
        json(speciesDetailSchema, "GET", path`/species/${id}`),
      /** The whole list as text, or null when `etag` is still current. */
      async pack(etag: string | null) {
        const answer = await raw("GET", "/species/pack", {
          headers: etag ? { "If-None-Match": etag } : {},
        });
        return answer.status === 304
          ? null
          : { text: answer.body, etag: answer.headers.etag ?? null };
      },
    },

    weather: {
      at: ({ lat, lng }: Point, time: string) =>
        json(weatherSchema, "GET", "/weather", { params: { lat, lng, time } }),
    },
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
