export function SpeciesSearchScreen() {
  return null;
}
