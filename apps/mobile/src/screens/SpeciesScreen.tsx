export function SpeciesScreen() {
  return null;
}
