import type { Point } from "@deulpan/domain";
import type { PositionWatcher } from "./types";

// expo-location's browser watch mixes up its ids and drops errors, so this goes direct.

export async function currentPoint({
  ask,
}: {
  ask: boolean;
}): Promise<Point | null> {
  const { state } = await navigator.permissions.query({ name: "geolocation" });
  if (!ask && state !== "granted") return null;
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () => resolve(null),
      { maximumAge: 5 * 60_000, timeout: 15_000 },
    ),
  );
}

export function watchPosition({
  onFix,
  onDenied,
}: PositionWatcher): () => void {
  const id = navigator.geolocation.watchPosition(
    ({ coords }) =>
      onFix({
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyM: coords.accuracy,
        // With its default maximum age of 0, a browser hands over only fresh positions.
        at: Date.now(),
      }),
    (error) => {
      if (error.code === error.PERMISSION_DENIED) onDenied();
    },
    { enableHighAccuracy: true },
  );
  return () => navigator.geolocation.clearWatch(id);
}
