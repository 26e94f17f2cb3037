import { disk } from "./fileSystem";

const values = new Map<string, string>();

export const keyValues = { values, reset: () => values.clear() };

export default {
  getItem: async (key: string) => values.get(key) ?? null,
  async setItem(key: string, value: string) {
    if (disk.full) throw new Error("database or disk is full (code 13)");
    values.set(key, value);
  },
  removeItem: async (key: string) => void values.delete(key),
  getAllKeys: async () => [...values.keys()],
};
