import type { GalleryEntry } from './entry';

export const financeEntries: GalleryEntry[] = [];
