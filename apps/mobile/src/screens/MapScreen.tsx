import { FilterBar, ResultsBar } from "../components/filters";
import { Column } from "../components/layout";
import { RecordMap } from "../components/recordMap";
import { useExploreFilter } from "../hooks/explore/useExploreFilter";
import { useFreshCounts } from "../hooks/explore/useFreshCounts";

export function MapScreen() {
  const [filter, setFilter] = useExploreFilter();
  useFreshCounts();
  return (
    <Column fill>
      <FilterBar value={filter} onChange={setFilter} />
      <ResultsBar filter={filter} />
      <RecordMap filter={filter} nearObserver />
    </Column>
  );
}
