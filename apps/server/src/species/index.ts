export { importSpecies } from "./import";
export { speciesRoutes } from "./routes";
export { seedSpecies } from "./store";
export { speciesNameOf } from "./speciesName";
