import type { MediaKind } from "@deulpan/domain";
import type { Generated, Selectable } from "kysely";

export type AccountTables = {
  users: {
    id: string;
    email: string;
    /** Null for an account made by a magic link. */
    passwordHash: string | null;
    displayName: string;
    /** The storage path of the media that the profile claims. */
    avatarPath: string | null;
    createdAt: number;
    recordCount: Generated<number>;
    publicRecordCount: Generated<number>;
    /** The number of the latest change to this user's records. */
    lastChange: Generated<number>;
  };
  sessions: { tokenHash: string; userId: string; createdAt: number };
  magicLinks: {
    tokenHash: string;
    email: string;
    displayName: string | null;
    expiresAt: number;
  };
  attempts: { key: string; count: number; resetsAt: number };
  media: {
    storagePath: string;
    /** Made by the phone, so unique only within one owner. */
    id: string;
    ownerId: string;
    /** Null until claimed, and again once released. */
    claim: "record" | "avatar" | null;
    observationId: string | null;
    kind: MediaKind;
    contentType: string;
    bytes: number;
    width: number | null;
    height: number | null;
    durationS: number | null;
    thumbhash: string | null;
    createdAt: number;
  };
};

export type UserRow = Selectable<AccountTables["users"]>;
export type MediaRow = Selectable<AccountTables["media"]>;
