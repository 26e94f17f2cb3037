import { useTranslation } from "react-i18next";
import { Sheet } from "../feedback";
import { SpeciesSearch, type SpeciesSearchProps } from "./SpeciesSearch";

type SpeciesPickerProps = SpeciesSearchProps & { onClose: () => void };

export function SpeciesPicker({ group, onPick, onClose }: SpeciesPickerProps) {
  const { t } = useTranslation();
  return (
    <Sheet full title={t("species.pickTitle")} onClose={onClose}>
      <SpeciesSearch
        group={group}
        onPick={(species) => {
          onClose();
          onPick(species);
        }}
      />
    </Sheet>
  );
}
