import type { GalleryEntry } from './entry';

export const backupEntries: GalleryEntry[] = [];
