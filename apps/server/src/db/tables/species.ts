import type { ProtectionGrade, TaxonGroup } from "@deulpan/domain";
import type { Selectable } from "kysely";

export type SpeciesTables = {
  species: {
    id: string;
    scientificName: string;
    koreanName: string;
    taxonGroup: TaxonGroup;
    nationalStatus: string | null;
    protectionGrade: ProtectionGrade | null;
    /** JSON. */
    hierarchy: string;
    externalTsn: number | null;
  };
  /** One row, replaced whenever the list changes. */
  speciesList: { version: string };
};

export type SpeciesRow = Selectable<SpeciesTables["species"]>;
