export { account } from "./account";
export { common } from "./common";
export { player } from "./player";
export { refusals } from "./refusals";
export { screens } from "./screens";
export { settings } from "./settings";
export { species } from "./species";
export { terms } from "./terms";
