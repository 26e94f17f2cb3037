import { SpeciesSearch } from "../components/species";
import type { ScreenProps } from "../constants";
import { AboveKeyboard } from "../platform/keyboard";

export function SpeciesSearchScreen({
  navigation,
}: ScreenProps<"SpeciesSearch">) {
  return (
    <AboveKeyboard>
      <SpeciesSearch onPick={({ id }) => navigation.push("Species", { id })} />
    </AboveKeyboard>
  );
}
