import type { createDriver } from '../support/driver';

export interface GalleryEntry {
  /** The screenshot's file name. */
  name: string;
  /** The directory in src/screens that it shows. */
  route: string;
  /** URL parameters of the preview. */
  parameters?: Record<string, string>;
  /** Taps from launch to the state. It uses `app.t` for labels, so that it works in every language. */
  open: (app: ReturnType<typeof createDriver>) => Promise<unknown>;
}
