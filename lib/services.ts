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

/** Everything that only a phone can supply. The entry point passes it to AppRoot. */
export type Services = CoreServices;
