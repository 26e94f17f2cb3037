import { SpeciesSearch } from "../components/species";
import type { ScreenProps } from "../constants";
import { KeyboardSafeView } from "../platform/keyboard";

export function SpeciesSearchScreen({
  navigation,
}: ScreenProps<"SpeciesSearch">) {
  return (
    <KeyboardSafeView>
      <SpeciesSearch onPick={({ id }) => navigation.push("Species", { id })} />
    </KeyboardSafeView>
  );
}
