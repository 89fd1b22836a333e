import type { GalleryEntry } from './entry';

export const teachingEntries: GalleryEntry[] = [];
