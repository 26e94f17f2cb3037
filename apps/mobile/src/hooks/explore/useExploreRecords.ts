import type { RecordFilter } from "@deulpan/domain";
import { useAppNavigation } from "../useAppNavigation";
import { useExploreFilter } from "./useExploreFilter";

/** Opens Explore on the records that match a filter. */
export function useExploreRecords(): (filter: RecordFilter) => void {
  const [, setFilter] = useExploreFilter();
  const navigation = useAppNavigation();
  return (filter) => {
    setFilter(filter);
    navigation.popTo("Tabs", { screen: "Explore" });
  };
}
