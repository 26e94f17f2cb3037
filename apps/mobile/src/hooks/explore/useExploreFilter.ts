import type { RecordFilter } from "@deulpan/domain";
import { filterChanged } from "../../store/explore";
import { useAppDispatch, useAppSelector } from "../useAppStore";

/** The filter that Explore and the Map tab share. */
export function useExploreFilter(): [
  RecordFilter,
  (filter: RecordFilter) => void,
] {
  const dispatch = useAppDispatch();
  return [
    useAppSelector((state) => state.explore.filter),
    (filter) => dispatch(filterChanged(filter)),
  ];
}
