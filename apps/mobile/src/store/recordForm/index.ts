export * from "./formContent";
export * from "./formValues";
export * from "./storedForm";
