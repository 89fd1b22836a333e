import { z } from 'zod';

import { AppError } from './errors';

// The file format is described in docs/backup-format.md.

const FORMAT_NAME = 'chalkbook-backup';
export const BACKUP_SCHEMA_VERSION = 1;
export const MAX_BACKUP_BYTE_COUNT = 2_000_000_000;
/** Holds the largest stored image, an incompressible PNG of 1600 x 1600 pixels, as base64. */
export const MAX_SECTION_LENGTH = 16_000_000;
/** Root, sections, section, rows, row. */
export const MAX_BACKUP_DEPTH = 5;
/** `format` and `schemaVersion` are within this many leading bytes. */
export const SIGNATURE_BYTE_COUNT = 4096;

const headerSchema = z.object({
  format: z.literal(FORMAT_NAME),
  schemaVersion: z.literal(BACKUP_SCHEMA_VERSION),
  createdAt: z.iso.datetime(),
  rowCount: z.int(),
  imageCount: z.int(),
});
const envelopeSchema = headerSchema.extend({ sections: z.array(z.null()) });

const tableSectionSchema = z.strictObject({
  table: z.string(),
  columns: z.array(z.string()),
  // checkTableSection checks the values; zod would copy every row.
  rows: z.custom<unknown[]>(Array.isArray),
});
const imageSectionSchema = z.strictObject({ image: z.string(), base64: z.string() });
const sectionSchema = z.union([tableSectionSchema, imageSectionSchema]);

export type BackupHeader = z.output<typeof headerSchema>;
export type TableSection = z.output<typeof tableSectionSchema>;
type ImageSection = z.output<typeof imageSectionSchema>;
export type BackupSection = TableSection | ImageSection;

/** A plain file name, which cannot leave the image directory. */
export function isImageName(name: string): boolean {
  return /^[\w-]{1,100}\.(png|jpe?g)$/.test(name);
}

function isBase64(text: string): boolean {
  // An anchored pattern could exhaust the backtracking stack on a string of several megabytes.
  const paddingIndex = text.indexOf('=');
  const hasValidPadding = paddingIndex === -1 || ['=', '=='].includes(text.slice(paddingIndex));
  return text.length % 4 === 0 && hasValidPadding && !/[^A-Za-z0-9+/=]/.test(text);
}

/** Rejects a foreign or newer file by its first bytes, since the rest of it may have any structure. */
export function checkSignature(leadingText: string): void {
  if (leadingText.trim() === '') throw new AppError('backupEmpty');
  const formatName = /"format"\s*:\s*"([^"]*)"/.exec(leadingText)?.[1];
  if (formatName !== FORMAT_NAME) throw new AppError('backupForeign');
  const schemaVersion = Number(/"schemaVersion"\s*:\s*(\d+)/.exec(leadingText)?.[1]);
  if (schemaVersion > BACKUP_SCHEMA_VERSION) throw new AppError('backupTooNew');
}

export function parseEnvelope(json: string): BackupHeader & { sections: null[] } {
  return envelopeSchema.parse(JSON.parse(json));
}

export function parseSection(json: string): BackupSection {
  const section = sectionSchema.parse(JSON.parse(json));
  if ('image' in section && !(isImageName(section.image) && isBase64(section.base64)))
    throw new AppError('backupInvalidImage');
  return section;
}

/** Returns the text that precedes the first section. */
export function formatPrologue(fields: Omit<BackupHeader, 'format' | 'schemaVersion'>): string {
  const header: BackupHeader = { format: FORMAT_NAME, schemaVersion: BACKUP_SCHEMA_VERSION, ...fields };
  return `${JSON.stringify(header).slice(0, -1)},"sections":[\n`;
}

export const SECTION_SEPARATOR = ',\n';
export const EPILOGUE = '\n]}\n';

export function formatTableSection(table: string, columns: string[], rowsJson: string): string {
  return `${JSON.stringify({ table, columns }).slice(0, -1)},"rows":${rowsJson}}`;
}

export function formatImageSection(image: string, base64: string): string {
  return JSON.stringify({ image, base64 } satisfies ImageSection);
}
