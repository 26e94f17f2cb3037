export const Accuracy = { Highest: 5 };

type Fix = { lat: number; lng: number; accuracyM: number; ageMs?: number };

/** Each watch, with its error handler. */
const watchers = new Map<(position: unknown) => void, () => void>();

function toPosition({ lat, lng, accuracyM, ageMs = 0 }: Fix) {
  return {
    coords: {
      latitude: lat,
      longitude: lng,
      accuracy: accuracyM,
      altitude: 0,
      heading: -1,
      speed: -1,
    },
    timestamp: Date.now() - ageMs,
  };
}

export const gps = {
  granted: true,
  switchedOn: true,
  prompts: 0,
  /** The system's last position, with which it opens a watch. */
  cached: null as Fix | null,
  watchers,
  report(fix: Fix) {
    gps.cached = fix;
    for (const watcher of watchers.keys()) watcher(toPosition(fix));
  },
  /** As on iOS, where an error ends every watch. */
  fail() {
    const handlers = [...watchers.values()];
    watchers.clear();
    handlers.forEach((onError) => onError());
  },
  reset() {
    watchers.clear();
    Object.assign(gps, {
      granted: true,
      switchedOn: true,
      prompts: 0,
      cached: null,
    });
  },
};

export async function getForegroundPermissionsAsync() {
  return { granted: gps.granted, status: gps.granted ? "granted" : "denied" };
}

export function requestForegroundPermissionsAsync() {
  gps.prompts += 1;
  return getForegroundPermissionsAsync();
}

export async function hasServicesEnabledAsync() {
  return gps.switchedOn;
}

export async function getLastKnownPositionAsync({
  maxAge,
}: {
  maxAge: number;
}) {
  return gps.cached && (gps.cached.ageMs ?? 0) <= maxAge
    ? toPosition(gps.cached)
    : null;
}

export async function getCurrentPositionAsync() {
  throw new Error("Current location is unavailable.");
}

export async function watchPositionAsync(
  _options: unknown,
  watcher: (position: unknown) => void,
  onError = () => {},
) {
  watchers.set(watcher, onError);
  if (gps.cached) watcher(toPosition(gps.cached));
  return { remove: () => watchers.delete(watcher) };
}
