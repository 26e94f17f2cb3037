export { regionByCode, regions } from "./catalogue";
export * from "./coarse";
