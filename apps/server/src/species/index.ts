export { seedSpecies } from "./store";
