import { regionAt } from "@deulpan/regions";
import { useMissionTags, type MissionChoice } from "../missions/useMissionTags";
import { useFormValue, useProvenance } from "./useFormValues";

/** The missions that the find, as entered so far, can be tagged to. */
export function useFormMissions(): MissionChoice {
  const { spot, observedAt } = useProvenance();
  const taxonGroup = useFormValue("taxonGroup");
  const visibility = useFormValue("visibility");
  const editing = useFormValue("editing");
  const { missions: atOpening } = useFormValue("opening");
  return useMissionTags({
    find: spot &&
      taxonGroup && {
        ...spot,
        regionCode: regionAt(spot),
        taxonGroup,
        observedAt,
        visibility,
      },
    chosen: useFormValue("missions"),
    held: editing ? atOpening.map(({ id }) => id) : [],
  });
}
