const MAX_STEM_LENGTH = 60;

/** Appends percent-encoded path segments to a directory URI. */
export function joinUri(directoryUri: string, ...names: string[]): string {
  return [directoryUri.replace(/\/$/, ''), ...names.map(encodeURIComponent)].join('/');
}

/** Builds a name that is valid on iOS, Android and Windows, within their limit of 255 bytes. */
export function createFileName(stem: string, extension: string): string {
  const safeStem = stem.replace(/[\\/:*?"<>|%#\p{Cc}\p{Cf}\p{Cs}\s]+/gu, ' ').replace(/^[. ]+/, '');
  return `${[...safeStem].slice(0, MAX_STEM_LENGTH).join('').trim() || 'Chalkbook'}.${extension}`;
}
