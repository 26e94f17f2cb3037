import type { KeyValueStore } from "@deulpan/sync";
import { createStore, del, get, keys, set } from "idb-keyval";

// AsyncStorage would use localStorage here, which is too small for a notebook.
const values = createStore("deulpan-values", "values");

export const storage: KeyValueStore = {
  get: async (key) => (await get<string>(key, values)) ?? null,
  set: (key, value) => set(key, value, values),
  remove: (key) => del(key, values),
  keys: () => keys<string>(values),
};
