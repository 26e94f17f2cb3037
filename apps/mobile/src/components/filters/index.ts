export { isFiltered } from "./facets";
export { FilterBar } from "./FilterBar";
export { ResultsBar } from "./ResultsBar";
export { TimeChart } from "./TimeChart";
