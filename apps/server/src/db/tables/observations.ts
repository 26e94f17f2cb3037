import type {
  Habitat,
  IdStatus,
  TaxonGroup,
  Visibility,
  WeatherCondition,
  WeatherSource,
} from "@deulpan/domain";
import type { Generated, Selectable } from "kysely";

export type ObservationTables = {
  /** The truth, true place included. Written only by observations/store. */
  observations: {
    /** The order of arrival. */
    seq: Generated<number>;
    id: string;
    ownerId: string;
    /** The owner's `lastChange` when this record last changed. */
    change: number;
    /** JSON: the claimed media in order, copied here because they never change. */
    media: string;
    taxonGroup: TaxonGroup;
    speciesId: string | null;
    idStatus: IdStatus;
    habitat: Habitat;
    count: number;
    note: string;
    observedAt: string;
    lat: number;
    lng: number;
    accuracyM: number | null;
    regionCode: string | null;
    obscured: 0 | 1;
    /** The region that others see. */
    publicRegionCode: string | null;
    weatherCondition: WeatherCondition | null;
    weatherTempC: number | null;
    weatherSource: WeatherSource | null;
    visibility: Visibility;
    /** JSON: `MissionTag[]`. */
    tags: string;
    /** JSON: the tags that did not hold, with their reasons. */
    rejectedMissions: string;
    createdAt: number;
    updatedAt: number;
  };
  /** Ids that an owner deleted, whether or not the record had arrived. */
  deletedObservations: { ownerId: string; id: string; change: number };
  /**
   * What browsing may know of a public record: one row for the whole country
   * and one for each of its missions. A protected place is never in here.
   * Words of the vocabulary are stored as numbers.
   */
  listings: {
    scope: string;
    seq: number;
    taxonGroup: number;
    habitat: number;
    weather: number;
    idStatus: number;
    named: 0 | 1;
    region: number | null;
    /** The local date as YYYYMMDD. */
    day: number;
    observedMs: number;
    lat: number;
    lng: number;
    /** Its cells on the coarse and the fine search grid. */
    tile: number;
    plot: number;
    ownerId: string;
    speciesId: string | null;
  };
  /** Listings counted by map cell. Where the count is 1, the sums are that record's own values. */
  cellCounts: {
    scope: string;
    level: number;
    x: number;
    y: number;
    taxonGroup: number;
    count: number;
    /** In millionths of a degree, so that subtracting is exact. */
    latSum: number;
    lngSum: number;
    seqSum: number;
  };
  /** Listings counted by local month, as YYYYMM. */
  monthCounts: {
    scope: string;
    month: number;
    taxonGroup: number;
    count: number;
  };
};

export type ObservationRow = Selectable<ObservationTables["observations"]>;
export type ListingRow = ObservationTables["listings"];
