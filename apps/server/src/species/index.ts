export { seedSpecies } from "./store";
export { speciesNameOf } from "./speciesName";
