import type { GalleryEntry } from './entry';

export const scheduleEntries: GalleryEntry[] = [];
