import { amphibiansAndReptiles } from "./amphibiansAndReptiles";
import { birds } from "./birds";
import { dicots } from "./dicots";
import { fishes } from "./fishes";
import { fungi } from "./fungi";
import { insects } from "./insects";
import { mammals } from "./mammals";
import { monocots } from "./monocots";
import { otherInvertebrates } from "./otherInvertebrates";
import { readOutline } from "./outline";
import { seaweeds } from "./seaweeds";
import { sporePlantsAndConifers } from "./sporePlantsAndConifers";
import type { Entry } from "../entry";

/** Commonly recorded species and every protected one. Model-compiled. */
export const starterList: readonly Entry[] = [
  ...readOutline("bird", birds),
  ...readOutline("mammal", mammals),
  ...readOutline("amphibian_reptile", amphibiansAndReptiles),
  ...readOutline("fish", fishes),
  ...readOutline("insect", insects),
  ...readOutline("other_invertebrate", otherInvertebrates),
  ...readOutline("plant", sporePlantsAndConifers),
  ...readOutline("plant", monocots),
  ...readOutline("plant", dicots),
  ...readOutline("fungus", fungi),
  ...readOutline("other", seaweeds),
];
