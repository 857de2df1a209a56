import type { Day } from "./days";
import type { Changes, Repository } from "./repository";

// What the app needs from the platform. An entry point hands in one of each.

export interface Clock {
  now(): Date;
}

export interface Hasher {
  randomBytes(length: number): Promise<Uint8Array>;
  pbkdf2Sha256(
    secret: string,
    salt: Uint8Array,
    iterations: number,
    length: number,
  ): Promise<Uint8Array>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface DatabaseFile {
  /** The bytes of a copy of the database, with no trace of the PIN or of deleted text. */
  exportCopy(): Promise<Uint8Array>;
  /** The contents of an exported copy, shaped like a JSON backup and not yet validated. */
  readCopy(bytes: Uint8Array): Promise<unknown>;
}

export type Storage = { repository: Repository; databaseFile: DatabaseFile };

/** `seed` is written only if the storage is new. */
export type OpenStorage = (seed: Changes) => Promise<Storage>;

export interface PickedFile {
  name: string;
  size: number;
  read(): Promise<Uint8Array>;
  /** Lets go of any copy that picking made. */
  release(): void;
}

export type OutgoingFile = {
  name: string;
  mimeType: string;
  content: Uint8Array;
};
export type OutgoingPdf = { name: string; html: string };

export interface Files {
  /** Resolves to null if the person cancels. */
  pick(): Promise<PickedFile | null>;
  /** Resolves alike whether the person shares or cancels. */
  share(file: OutgoingFile): Promise<void>;
  sharePdf(pdf: OutgoingPdf): Promise<void>;
  /** Removes the copies that picking and sharing have left behind. */
  clearCache(): Promise<void>;
}

export interface AppSwitcher {
  /** Whether the system's list of recent apps hides this app's content. */
  setHidden(hidden: boolean): Promise<void>;
}

export interface Haptics {
  select(): void;
  confirm(): void;
  refuse(): void;
}

/** Leaves a trace of an unexpected failure, on the device only. */
export type LogError = (error: unknown) => void;

export type Locale = {
  tag: string;
  /** A phone lets people choose marks other than those of its language. */
  decimalMark?: string | null;
  groupingMark?: string | null;
  /** That of the phone's region. */
  currencySymbol?: string | null;
};

/** The picker opens when it is mounted, under the field that it serves. */
export type DayPickerProps = {
  label: string;
  day: Day;
  accent: string;
  onPick(day: Day): void;
  onClose(): void;
};
