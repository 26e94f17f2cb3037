import type {
  Page,
  RecordFilter,
  RecordMap,
  RecordSummary,
  SpeciesDetail,
  User,
} from "@deulpan/domain";
import { api } from "./api";
import { attempt, serverApi } from "./serverApi";

export const {
  useRecordSummaryQuery,
  useLazyRecordSummaryQuery,
  useMapPointsQuery,
  useLazyMapPointsQuery,
  useSpeciesDetailQuery,
  useObserversQuery,
} = serverApi.injectEndpoints({
  endpoints: (build) => ({
    recordSummary: build.query<RecordSummary, RecordFilter>({
      queryFn: (filter) => attempt(api.observations.summary(filter)),
      providesTags: ["Records"],
    }),
    mapPoints: build.query<RecordMap, { filter: RecordFilter; zoom: number }>({
      queryFn: ({ filter, zoom }) =>
        attempt(api.observations.map(filter, zoom)),
      providesTags: ["Records"],
    }),
    speciesDetail: build.query<SpeciesDetail, string>({
      queryFn: (id) => attempt(api.species.get(id)),
      providesTags: ["Records"],
    }),
    observers: build.query<Page<User>, string>({
      queryFn: (name) => attempt(api.users.search(name)),
    }),
  }),
});
