import { useSyncExternalStore } from "react";
import { network } from "../platform/network";

export function useOnline(): boolean {
  return useSyncExternalStore(
    network.subscribe,
    () => network.current().online,
  );
}
