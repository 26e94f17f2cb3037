import { createAccounts } from "./001-accounts";
import { createSpecies } from "./002-species";
import { createObservations } from "./003-observations";
import { createCommunity } from "./004-community";
import { createListings } from "./005-listings";
import type { Migration } from "./columns";

/** A step's position is its version. Once released, a step never changes: add another. */
export const migrations: Migration[] = [
  createAccounts,
  createSpecies,
  createObservations,
  createCommunity,
  createListings,
];
