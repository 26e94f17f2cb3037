export { GroupLabel } from "./GroupLabel";
export { NationalStatus } from "./NationalStatus";
export { SpeciesPicker } from "./SpeciesPicker";
export { SpeciesSearch } from "./SpeciesSearch";
