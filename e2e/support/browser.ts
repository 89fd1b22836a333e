import { existsSync } from 'node:fs';
import path from 'node:path';

function findChromium() {
  const directories = String(process.env.PATH).split(path.delimiter);
  const candidates = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'].flatMap(
    (name) => directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium was not found on PATH; set CHROMIUM_PATH to its executable');
  return executablePath;
}

export const LAUNCH_OPTIONS = { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] };
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 4173);
/** PREVIEW_URL selects a running preview instead of the exported one. */
export const PREVIEW_URL = process.env.PREVIEW_URL ?? `http://127.0.0.1:${PREVIEW_PORT}`;
export const PHONE_VIEWPORT = { width: 390, height: 844 };
