import type { ApiClient } from "@deulpan/api-client";
import type {
  Media,
  MediaKind,
  Observation,
  ObservationFields,
  Person,
  Point,
  SpeciesName,
} from "@deulpan/domain";
import type { Device } from "./ports";

/** A file that was attached, and already copied into the file store. */
export type Attachment = {
  id: string;
  kind: MediaKind;
  /** The id and an extension, by which the file is found again once synced. */
  fileName: string;
  mimeType: string;
  bytes: number;
  width: number | null;
  height: number | null;
  durationS: number | null;
};

/** What the form hands over. `species` and `missions` let a draft show their names offline. */
export type RecordContent = ObservationFields &
  Pick<Observation, "missions"> & {
    species: SpeciesName | null;
    /** In order: new attachments, and by id the media that the record already has. */
    media: (Attachment | { id: string })[];
  };

/** The server's media, as far as it has them (URLs are empty until then), and what the phone holds. */
export type NotebookMedia = Media & {
  /** The whole file. */
  fileName: string | null;
  /** Its small thumbnail. */
  thumbFileName: string | null;
};

/** Why a record stopped, until the observer acts. */
export type Refusal = {
  /** The server's error code, or `file_vanished`. */
  code: string;
  message: string;
  fields: string[];
  /** The item at fault, if one is. */
  mediaId: string | null;
};

/** Where an unsent record, or an unsent edit, stands. */
export type Delivery =
  | { stage: "offline" }
  | { stage: "waiting" }
  | { stage: "needsWifi" }
  | { stage: "needsSignIn" }
  | { stage: "sending"; sentBytes: number; totalBytes: number }
  | { stage: "retrying"; at: number }
  | { stage: "refused"; refusal: Refusal };

/** One of the observer's own records, with their unsent changes laid over the server's copy. */
export type NotebookRecord = Omit<Observation, "media"> & {
  media: NotebookMedia[];
  /** Whether the server has acknowledged some version of it. */
  onServer: boolean;
};

export type SyncActivity =
  | { stage: "idle" }
  | {
      stage: "offline" | "needsSignIn" | "needsWifi" | "refused";
      unsent: number;
    }
  | {
      stage: "sending";
      position: number;
      total: number;
      sentBytes: number;
      totalBytes: number;
    }
  | { stage: "retrying"; unsent: number; at: number }
  | { stage: "downloading" };

/** Immutable. Each part, and each record, keeps its identity while it is unchanged. */
export type NotebookSnapshot = {
  /** Newest observation first, without those deleted. Byte progress never touches it. */
  records: readonly NotebookRecord[];
  /** By record id, for each record that is not `synced`. */
  deliveries: Readonly<Record<string, Delivery>>;
  /** Drafts, edits and deletes that the server has not acknowledged. */
  unsentCount: number;
  /** Stored changes that are damaged or in a later release's format. They are left as they are. */
  unreadableCount: number;
  activity: SyncActivity;
};

/** The form as last autosaved. Its `values` are the app's to define and to version. */
export type OpenForm = { values: unknown; fileNames: string[] };

export type StorageUsed = {
  unsentBytes: number;
  clearableBytes: number;
  thumbnailBytes: number;
};

export type NotebookOptions = Device & {
  owner: Person;
  api: ApiClient;
  /** Estimates a draft's district until the server has worked it out. */
  regionAt: (point: Point) => string | null;
  videoOnWifiOnly: () => boolean;
};

/** One account's records on this phone. Writes resolve once stored, and reject when they are not. */
export type Notebook = {
  snapshot(): NotebookSnapshot;
  subscribe(listener: () => void): () => void;
  /** Saving an id again replaces its content, so a double tap makes one record. */
  save(id: string, content: RecordContent): Promise<void>;
  /** Takes only what the observer changed. Rejects when the record is gone. */
  edit(id: string, changes: Partial<RecordContent>): Promise<void>;
  remove(id: string): Promise<void>;
  /** Takes in a fresher server copy of an own record, such as one read by id. */
  absorb(record: Observation): Promise<void>;
  /** Shows the owner's new name or photo on every record. */
  setOwner(owner: Person): void;
  /** Sends and downloads now, whatever the back-off. Resolves when the run ends; never rejects. */
  syncNow(): Promise<void>;
  /** As `syncNow`, but only what is due: for the background task. */
  syncDue(): Promise<void>;
  /** Tries a failed or refused record again. */
  retry(id: string): Promise<void>;
  /** Autosaved forms, by slot: "new", or the id of the record being edited. */
  forms: {
    load(slot: string): Promise<OpenForm | null>;
    store(slot: string, form: OpenForm): Promise<void>;
    /** Drops the form last loaded or stored here, with its files that nothing else uses. Another tab's stays. */
    discard(slot: string): Promise<void>;
  };
  storageUsed(): Promise<StorageUsed>;
  /** Deletes only originals that the server also holds. Thumbnails stay. */
  clearSyncedFiles(): Promise<void>;
  /** Stops all work. `signOut` drops the copy of synced records and keeps the outbox and forms; `erase` drops all. */
  close(reason?: "signOut" | "erase"): Promise<void>;
};
