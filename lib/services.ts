import type { ComponentType } from 'react';

import type { Coordinates } from '@domain/distance';

export type SqlValue = string | number | null;

/** One open SQLite connection. lib/database serializes all calls to it. */
export interface SqliteConnection {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, parameters: SqlValue[]): Promise<void>;
  getAll<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface SqliteService {
  open(databaseName: string): Promise<SqliteConnection>;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStore {
  read(): Promise<Tokens | null>;
  write(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}

/** Small settings; the subset of AsyncStorage that the app uses. */
export interface SettingsStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface MultipartFile {
  appendTo(formData: FormData, fieldName: string): void;
  /** Deletes the temporary file, if the platform needed one. */
  release(): Promise<void>;
}

/**
 * Durable files. Every relativePath is relative to the document directory, because iOS changes
 * that directory's absolute path on update. Writes create missing parent directories.
 */
export interface FileStore {
  /** Moves a picker's or manipulator's output out of the purgeable cache directory. */
  importFile(sourceUri: string, relativePath: string): Promise<void>;
  /** Deletes a picker's or manipulator's output that will not be imported. */
  deleteTemporaryFile(sourceUri: string): Promise<void>;
  writeBytes(relativePath: string, bytes: Uint8Array): Promise<void>;
  appendBytes(relativePath: string, bytes: Uint8Array): Promise<void>;
  readBytes(relativePath: string, byteOffset: number, byteLength: number): Promise<Uint8Array>;
  /** Returns null when the file does not exist. */
  getSizeBytes(relativePath: string): Promise<number | null>;
  /** Returns a URI for image, PDF and share components. It is valid for this process only. */
  getUri(relativePath: string): string;
  /** Does nothing when the file does not exist. */
  deleteFile(relativePath: string): Promise<void>;
  /** Returns the relative path of every file under relativeDirectory, recursively. */
  listFiles(relativeDirectory: string): Promise<string[]>;
  createMultipartFile(bytes: Uint8Array): Promise<MultipartFile>;
}

export interface CryptoService {
  createUuid(): string;
  getRandomBytes(byteCount: number): Uint8Array;
  /** Returns the lower-case hex digest. */
  calculateSha256(bytes: Uint8Array): Promise<string>;
}

/** Connectivity events are hints that start a sync; request outcomes decide the online state. */
export interface NetworkService {
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface PushMessage {
  title: string;
  body: string;
  appraisalId: string | null;
}

export interface PushGateway {
  register(token: string): Promise<void>;
  /** Returns a function that removes the handler. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}

export interface HttpSettings {
  baseUrl: string;
  /** Replaces the platform's XMLHttpRequest transport. */
  adapter?: import('axios').AxiosAdapter;
}

/** What the store and the sync engine need. */
export interface CoreServices {
  http: HttpSettings;
  sqlite: SqliteService;
  tokenStore: TokenStore;
  settingsStore: SettingsStore;
  fileStore: FileStore;
  crypto: CryptoService;
  network: NetworkService;
  pushGateway: PushGateway;
}

/** A picker's output. The file is temporary, and may be HEIC or any other format. */
export interface PickedImage {
  uri: string;
  /** From EXIF; null when the file has none. */
  takenAt: string | null;
  coordinates: Coordinates | null;
}

export type CameraResult =
  { status: 'captured'; image: PickedImage } | { status: 'cancelled' } | { status: 'denied' };

export interface ImagePickerService {
  takePhoto(): Promise<CameraResult>;
  /** Needs no permission. Returns no images when the user cancels. */
  pickFromGallery(maxCount: number): Promise<PickedImage[]>;
  /** Returns, once, the result of a picker that was open when Android killed the process. */
  getInterruptedResult(): Promise<PickedImage[]>;
}

/** A temporary copy of the chosen file. Its size and type must be read from its bytes. */
export interface PickedFile {
  uri: string;
  name: string;
}

export interface DocumentPickerService {
  /** Offers PDF, JPEG, PNG and HEIC files. Returns no files when the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
}

export interface JpegOptions {
  maxEdgePx: number;
  /** From 0 to 1. */
  quality: number;
  rotationDegrees?: number;
}

export interface EncodedImage {
  uri: string;
  width: number;
  height: number;
}

export interface ImageProcessor {
  /** Writes an upright temporary JPEG, never enlarged. Rejects when sourceUri cannot be decoded. */
  encodeJpeg(sourceUri: string, options: JpegOptions): Promise<EncodedImage>;
}

export interface LocationReading extends Coordinates {
  accuracyM: number | null;
  /** Epoch milliseconds of the fix. */
  timestampMs: number;
  isMocked: boolean;
}

export type LocationAccess = 'precise' | 'approximate' | 'denied' | 'services_off';

export interface LocationService {
  /** Shows the system prompt if the user has not answered it yet. */
  requestAccess(): Promise<LocationAccess>;
  /** Returns a function that stops the updates. The first reading may be a cached one. */
  watchPosition(listener: (reading: LocationReading) => void): Promise<() => void>;
  /** A cached fix newer than maxAgeMs, or else a new one. Never prompts: null without permission. */
  getRecentPosition(maxAgeMs: number): Promise<Coordinates | null>;
}

export interface SharingService {
  shareFile(uri: string, mimeType: string): Promise<void>;
  shareText(message: string): Promise<void>;
}

export interface LinkingService {
  openSettings(): Promise<void>;
  /** Rejects when no app on the device handles the URL. */
  openUrl(url: string): Promise<void>;
}

export type HapticFeedback = 'success' | 'warning' | 'selection';

export interface HapticsService {
  play(feedback: HapticFeedback): void;
}

export interface LocalizationService {
  /** BCP 47 tag, such as es-CO. */
  getLocaleTag(): string;
  /** IANA zone. */
  getTimeZone(): string;
}

export interface PinMapProps {
  /** Where the camera points when there is no pin. */
  defaultCenter: Coordinates;
  pin: Coordinates | null;
  accuracyCircle: { center: Coordinates; radiusM: number } | null;
  accessibilityLabel: string;
  /** Called on a tap or at the end of a drag. Omit it for a read-only map. */
  onPinChange?: (pin: Coordinates) => void;
}

export type PdfErrorCode = 'password_required' | 'unreadable';

export interface PdfViewProps {
  /** A local file, from FileStore.getUri. */
  uri: string;
  password?: string;
  /** 1 fits the page's width. Applied whenever the value changes; a pinch also zooms. */
  scale: number;
  onLoad: (pageCount: number) => void;
  onPageChange: (page: number) => void;
  /** A wrong password is also reported as password_required. */
  onError: (code: PdfErrorCode) => void;
}

/** Mounted while open: a dialog on Android, an inline control elsewhere. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  localeTag: string;
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
  onChange: (value: Date) => void;
  onClose: () => void;
}

/** Everything that only a phone can supply. The entry point passes it to AppRoot. */
export interface Services extends CoreServices {
  imagePicker: ImagePickerService;
  documentPicker: DocumentPickerService;
  imageProcessor: ImageProcessor;
  location: LocationService;
  sharing: SharingService;
  linking: LinkingService;
  haptics: HapticsService;
  localization: LocalizationService;
  /** Fills its parent. Null when the build has no Maps key. */
  PinMap: ComponentType<PinMapProps> | null;
  /** Fills its parent. */
  PdfView: ComponentType<PdfViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
