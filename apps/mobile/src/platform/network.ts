import type { Connection, Network } from "@deulpan/sync";
import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

// A link is enough: the server may be on a field station's LAN, with no internet
// behind it. This also stops NetInfo from probing a third party's address.
NetInfo.configure({ reachabilityShouldRun: () => false });

const listeners = new Set<() => void>();
let connection: Connection = { online: true, wifi: false };

NetInfo.addEventListener(({ isConnected, type }) => {
  const online = isConnected !== false;
  const wifi = type === "wifi" || type === "ethernet";
  if (online === connection.online && wifi === connection.wifi) return;
  connection = { online, wifi };
  listeners.forEach((listener) => listener());
});

// iOS reports no change that happened while the app was suspended.
AppState.addEventListener("change", (state) => {
  if (state === "active") void NetInfo.refresh();
});

export const network: Network = {
  current: () => connection,
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
