import type { Connection, Network } from "@deulpan/sync";

// A desktop browser does not say what kind of link it has, so it counts as Wi-Fi.
const ONLINE: Connection = { online: true, wifi: true };
const OFFLINE: Connection = { online: false, wifi: false };

export const network: Network = {
  current: () => (navigator.onLine ? ONLINE : OFFLINE),
  subscribe(listener) {
    const subscription = new AbortController();
    for (const event of ["online", "offline"])
      window.addEventListener(event, () => listener(), {
        signal: subscription.signal,
      });
    return () => subscription.abort();
  },
};
