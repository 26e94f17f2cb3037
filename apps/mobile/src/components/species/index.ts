export { Classification } from "./Classification";
export { GroupLabel } from "./GroupLabel";
export { NationalStatus } from "./NationalStatus";
export { SpeciesCounts } from "./SpeciesCounts";
export { SpeciesPicker } from "./SpeciesPicker";
export { SpeciesSearch } from "./SpeciesSearch";
