import type { GalleryEntry } from './entry';

export const settingsEntries: GalleryEntry[] = [];
