import type { GalleryEntry } from './entry';

export const lockEntries: GalleryEntry[] = [];
