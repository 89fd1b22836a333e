import { decode, encode } from 'base64-arraybuffer';

import type { FileService } from '../../src/device/files';

/** File contents by URI, as the chunks that were appended. A directory has null. */
export type FileEntries = Map<string, Uint8Array<ArrayBuffer>[] | null>;

function concatenateChunks(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function readFileBytes(entries: FileEntries, uri: string): Uint8Array<ArrayBuffer> {
  const chunks = entries.get(uri);
  if (!chunks) throw new Error(`File ${uri} does not exist`);
  return concatenateChunks(chunks);
}

/** Follows the contract of FileService, including its failures. */
export function createMemoryFiles(entries: FileEntries, rootUri: string): FileService {
  const documentDirectory = `${rootUri}/documents`;
  const cacheDirectory = `${rootUri}/cache`;
  for (const uri of [documentDirectory, cacheDirectory]) entries.set(uri, null);

  const getParentUri = (uri: string): string => uri.slice(0, uri.lastIndexOf('/'));
  const encodeFile = (uri: string): string => encode(readFileBytes(entries, uri).buffer);

  function setFile(uri: string, chunks: Uint8Array<ArrayBuffer>[]): void {
    if (entries.get(getParentUri(uri)) !== null) throw new Error(`The directory of ${uri} does not exist`);
    entries.set(uri, chunks);
  }

  return {
    documentDirectory,
    cacheDirectory,
    getSize: (uri) => entries.get(uri)?.reduce((size, chunk) => size + chunk.length, 0) ?? null,
    listNames: (directoryUri) =>
      [...entries.keys()]
        .filter((uri) => getParentUri(uri) === directoryUri)
        .map((uri) => decodeURIComponent(uri.slice(directoryUri.length + 1))),
    createDirectory(directoryUri) {
      for (let uri = directoryUri; uri.length > rootUri.length; uri = getParentUri(uri))
        entries.set(uri, null);
    },
    deleteDirectory(directoryUri) {
      for (const uri of [...entries.keys()])
        if (`${uri}/`.startsWith(`${directoryUri}/`)) entries.delete(uri);
    },
    deleteFile: (uri) => void entries.delete(uri),
    async write(uri, content, { encoding, append } = {}) {
      const bytes =
        encoding === 'base64' ? new Uint8Array(decode(content)) : new TextEncoder().encode(content);
      setFile(uri, [...((append && entries.get(uri)) || []), bytes]);
    },
    readBase64: async (uri) => encodeFile(uri),
    openReader(uri) {
      let unreadBytes = readFileBytes(entries, uri);
      return {
        async readBytes(maxLength) {
          const bytes = unreadBytes.subarray(0, maxLength);
          unreadBytes = unreadBytes.subarray(maxLength);
          return bytes;
        },
        close: () => undefined,
      };
    },
    async move(sourceUri, targetUri) {
      if (entries.has(targetUri)) throw new Error(`File ${targetUri} already exists`);
      setFile(targetUri, [readFileBytes(entries, sourceUri)]);
      entries.delete(sourceUri);
    },
    getImageUri: (uri) =>
      `data:image/${uri.endsWith('.png') ? 'png' : 'jpeg'};base64,${entries.has(uri) ? encodeFile(uri) : ''}`,
  };
}
