import { disk } from "./fileSystem";

type Original = {
  id: string;
  filename: string;
  creationTime: number;
  location: { latitude: number; longitude: number } | null;
};

export const library = {
  granted: true,
  prompts: 0,
  originals: [] as Original[],
  saved: [] as Uint8Array[],
  /** Before Android 13, saving needs a permission. */
  guardsSaving: false,
  reset: () =>
    void Object.assign(library, {
      granted: true,
      prompts: 0,
      originals: [],
      saved: [],
      guardsSaving: false,
    }),
};

export async function requestPermissionsAsync() {
  library.prompts += 1;
  return { granted: library.granted };
}

export async function getAssetsAsync({ createdAfter, createdBefore }) {
  const found = library.originals.filter(
    ({ creationTime }) =>
      creationTime > createdAfter && creationTime < createdBefore,
  );
  return { assets: found.map(({ id, filename }) => ({ id, filename })) };
}

export async function getAssetInfoAsync(id: string) {
  return library.originals.find((original) => original.id === id);
}

export async function saveToLibraryAsync(uri: string) {
  if (library.guardsSaving && !(library.granted && library.prompts > 0))
    throw new Error("Missing MEDIA_LIBRARY write permission.");
  library.saved.push(disk.read(uri));
}
