import type { Species, SpeciesList } from "@deulpan/domain";
import { useEffect, useMemo } from "react";
import { openSpeciesList } from "../../store/speciesList";
import { useAppSelector } from "../useAppStore";

/** The list is null while it is `pending`, and when it has never been downloaded. */
export function useSpeciesList(): {
  list: SpeciesList | null;
  pending: boolean;
} {
  const { list, read, updating } = useAppSelector((state) => state.species);
  useEffect(() => void openSpeciesList(), []);
  return { list, pending: !list && (!read || updating) };
}

/** From the phone's list, which stays unopened for as long as there is no id. */
export function useSpecies(id: string | null | undefined): Species | undefined {
  const list = useAppSelector((state) => state.species.list);
  useEffect(() => {
    if (id) void openSpeciesList();
  }, [id]);
  return useMemo(() => (id ? list?.find(id) : undefined), [id, list]);
}
