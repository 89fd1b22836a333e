import type { GalleryEntry } from './entry';

export const billingEntries: GalleryEntry[] = [];
