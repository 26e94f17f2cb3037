/** Whatever is under this prefix can be fetched again; it goes at sign-out and on Clear. */
export const CACHE_PREFIX = "cache/";

/** The app's keys, each with its format's version. The notebook keeps its own. */
export const storageKeys = {
  settings: "settings/v1",
  account: "account/v1",
  openForm: "open-form/v1",
  seenRecords: `${CACHE_PREFIX}records/v1`,
  joinedMissions: (accountId: string) =>
    `${CACHE_PREFIX}joined-missions/v1/${accountId}`,
} as const;
