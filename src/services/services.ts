import type { ComponentType } from 'react';
import type { PdfDocument } from '@/domain/pdf/createPdfDocument';

export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  multiGet(keys: string[]): Promise<readonly (readonly [key: string, value: string | null])[]>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Sharing and printing resolve when the user cancels, and reject only on failure. */
export interface PdfService {
  /** Resolves to the URI of the file, which stays valid until the next call. */
  createFile(document: PdfDocument): Promise<string>;
  shareFile(uri: string): Promise<void>;
  printFile(uri: string): Promise<void>;
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

/** Sharing resolves when the user cancels, and rejects only on failure. */
export interface SharingService {
  shareText(text: string): Promise<void>;
  shareJsonFile(fileName: string, text: string): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface DocumentViewerProps {
  uri: string;
  document: PdfDocument;
}

export interface DialogService {
  /** Resolves to true if the user chooses Delete. */
  confirmDeletion(title: string, message: string): Promise<boolean>;
}

export interface HapticsService {
  signalSelection(): void;
  signalFix(): void;
  signalDeletion(): void;
}

export interface DisplayService {
  hideSplashScreen(): void;
  setKeepAwake(isKeptAwake: boolean): void;
  /** When false, the screen is locked to portrait. */
  setRotationAllowed(isAllowed: boolean): void;
}

/** Everything that the app needs from the device. Each entry point passes its own set. */
export interface Services {
  keyValueStore: KeyValueStore;
  pdf: PdfService;
  DocumentViewer: ComponentType<DocumentViewerProps>;
  sharing: SharingService;
  dialogs: DialogService;
  haptics: HapticsService;
  display: DisplayService;
  createId(): string;
  /** An ISO 3166 code such as `GB`, or null if it is unknown. */
  getRegion(): string | null;
}
