export { common } from "./common";
export { refusals } from "./refusals";
export { screens } from "./screens";
export { terms } from "./terms";
