import type { PositionFix } from "@deulpan/domain";
import type { FileStore } from "@deulpan/sync";

export type Files = FileStore & {
  /** Copies in a file that a picker or recorder left in the purgeable cache. */
  keep(uri: string, name: string): Promise<void>;
  /** An address for showing or playing a file. Release it after use. */
  open(name: string): Promise<{ uri: string; release(): void } | null>;
  /** Texts sit apart from media, so `list` never offers them for eviction. */
  readText(name: string): Promise<string | null>;
  /** A reader sees the old text or the new one, never a part. */
  writeText(name: string, text: string): Promise<void>;
};

export type SecureToken = {
  /** Rejects when the keychain cannot be read, which is not a sign-out. */
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
};

export type ImageCache = {
  bytes(): Promise<number>;
  clear(): Promise<void>;
};

export type SharedLink = { text: string; url: string };
export type ShareOutcome = "shared" | "copied" | "dismissed";

export type PositionWatcher = {
  onFix(fix: PositionFix): void;
  /** Permission is denied, or location is switched off. */
  onDenied(): void;
};
