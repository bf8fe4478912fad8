import type { CanvasRef } from '@shopify/react-native-skia';
import type { View } from 'react-native';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  getAllKeys(): Promise<string[]>;
  setItem(key: string, value: string): Promise<void>;
  /** Atomic: writes all of `entries` or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface OutgoingFile {
  /** A base name with its extension, already free of path and URL syntax. */
  fileName: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

export interface ShareService {
  /** Opens the share sheet. Also resolves when the user cancels it. */
  shareFile(file: OutgoingFile): Promise<void>;
}

export interface CaptureTarget {
  /** The view that contains `canvases` and nothing else. */
  view: View;
  /** Skia canvases of equal size, in back-to-front order. */
  canvases: CanvasRef[];
}

export interface CaptureService {
  /** Resolves to a base64 PNG at device resolution. */
  captureCanvas(target: CaptureTarget): Promise<string>;
}

export interface IncomingFile {
  /**
   * Decodes the file as UTF-8. Resolves to null, without reading the whole
   * file, when it is larger than `maxByteCount`. Call it once per file.
   */
  readText(maxByteCount: number): Promise<string | null>;
}

export interface FileService {
  /** Opens the document picker. Resolves to null when the user cancels it. */
  pickFile(): Promise<IncomingFile | null>;
  /** Reports each file that the system opens with the app, exactly once. */
  subscribeToIncomingFiles(listener: (file: IncomingFile) => void): Unsubscribe;
}

export interface AppStateService {
  /** `isActive` is false for both `background` and `inactive`. */
  subscribeToActivity(listener: (isActive: boolean) => void): Unsubscribe;
}

/** What an entry point injects into the app. */
export interface Services {
  storage: KeyValueStorage;
  share: ShareService;
  capture: CaptureService;
  files: FileService;
  appState: AppStateService;
}
