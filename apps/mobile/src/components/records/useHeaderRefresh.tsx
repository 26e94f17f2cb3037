import { useLayoutEffect, useRef, type RefObject } from "react";
import { useAppNavigation } from "../../hooks";
import { RefreshButton } from "../feedback";
import type { PagedListHandle } from "./PagedList";

/** Puts Refresh at the right of the screen's header, for the list that is given this ref. */
export function useHeaderRefresh(): RefObject<PagedListHandle | null> {
  const navigation = useAppNavigation();
  const list = useRef<PagedListHandle>(null);
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <RefreshButton onRefresh={() => list.current?.refresh()} />
      ),
    });
  }, [navigation]);
  return list;
}
