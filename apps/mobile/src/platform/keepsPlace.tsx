// On a phone a covered screen keeps its layout, so its lists need nothing.
export { Fragment as KeepsPlace } from "react";
