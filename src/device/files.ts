import { Directory, File, FileMode, Paths } from 'expo-file-system';

export interface FileReader {
  /** Returns an empty array at the end of the file. */
  readBytes(maxLength: number): Promise<Uint8Array>;
  close(): void;
}

export interface WriteOptions {
  encoding?: 'utf8' | 'base64';
  append?: boolean;
}

/** Files by absolute URI. Store file names, never URIs: the iOS document path changes on update. */
export interface FileService {
  documentDirectory: string;
  cacheDirectory: string;
  /** Returns null if the file does not exist. */
  getSize(uri: string): number | null;
  /** Returns the names of files and subdirectories; none if the directory does not exist. */
  listNames(directoryUri: string): string[];
  /** Creates missing parents. Does nothing if the directory exists. */
  createDirectory(directoryUri: string): void;
  /** Does nothing if the directory does not exist. */
  deleteDirectory(directoryUri: string): void;
  /** Does nothing if the file does not exist. */
  deleteFile(uri: string): void;
  /** Not atomic. The parent directory must exist. */
  write(uri: string, content: string, options?: WriteOptions): Promise<void>;
  readBase64(uri: string): Promise<string>;
  openReader(uri: string): FileReader;
  /** Rejects if `targetUri` exists. */
  move(sourceUri: string, targetUri: string): Promise<void>;
  /** Returns a URI that an Image component can load. */
  getImageUri(uri: string): string;
}

export function createFileService(): FileService {
  return {
    documentDirectory: Paths.document.uri,
    cacheDirectory: Paths.cache.uri,
    getSize(uri) {
      const file = new File(uri);
      return file.exists ? file.size : null;
    },
    listNames(directoryUri) {
      const directory = new Directory(directoryUri);
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    },
    createDirectory: (directoryUri) =>
      new Directory(directoryUri).create({ intermediates: true, idempotent: true }),
    deleteDirectory(directoryUri) {
      const directory = new Directory(directoryUri);
      if (directory.exists) directory.delete();
    },
    deleteFile(uri) {
      const file = new File(uri);
      if (file.exists) file.delete();
    },
    async write(uri, content, options) {
      const file = new File(uri);
      if (!file.exists) file.create();
      await file.write(content, options);
    },
    readBase64: (uri) => new File(uri).base64(),
    openReader(uri) {
      const handle = new File(uri).open(FileMode.ReadOnly);
      return { readBytes: (maxLength) => handle.readBytes(maxLength), close: () => handle.close() };
    },
    move: (sourceUri, targetUri) => new File(sourceUri).move(new File(targetUri)),
    getImageUri: (uri) => uri,
  };
}
