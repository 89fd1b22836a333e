import type { GalleryEntry } from './entry';

export const planningEntries: GalleryEntry[] = [];
