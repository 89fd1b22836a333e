import { z } from 'zod';

import { type CsvRow, getExcerpt } from './csv/readCsv';
import { getStudentFields } from './csv/studentFields';
import { type ColumnMapping, getDataRows, readStudentTable, type StudentTable } from './csv/studentTable';
import { emailSchema, nameSchema, optionalNameSchema, phoneSchema, textSchema } from './validation';

export const csvStudentSchema = z.object({
  name: nameSchema,
  guardianName: optionalNameSchema,
  phone: phoneSchema,
  email: emailSchema,
  notes: textSchema,
  /** The row's further phone numbers and email addresses, one per line. */
  otherContacts: textSchema,
  isArchived: z.boolean(),
  /** Equal for siblings; empty if the row names no family. */
  familyKey: z.string(),
  familyName: optionalNameSchema,
});

export type CsvStudent = z.output<typeof csvStudentSchema>;

export interface UnreadableRow {
  rowNumber: number;
  reason:
    | 'missingName'
    | 'invalidPhone'
    | 'invalidEmail'
    | 'nameTooLong'
    | 'textTooLong'
    | 'extraCells'
    | 'brokenQuotes';
  /** The student's name, or the row's values if it has none. */
  label: string;
  /** The rejected value, if the reason concerns one. */
  value: string;
}

interface StudentCsv {
  students: CsvStudent[];
  unreadableRows: UnreadableRow[];
}

function readRow(
  { rowNumber, cells, hasBrokenQuotes }: CsvRow,
  { hasHeader, roles }: ColumnMapping,
): CsvStudent | UnreadableRow {
  const fields = getStudentFields(cells, roles);
  const label = getExcerpt(fields.name || cells.filter((cell) => cell !== '').join(', '));
  const row = { rowNumber, label, value: '' };
  if (hasBrokenQuotes) return { ...row, reason: 'brokenQuotes' };
  // An unquoted separator inside a cell shifts the remaining values into the wrong columns.
  if (hasHeader && cells.slice(roles.length).some((cell) => cell !== ''))
    return { ...row, reason: 'extraCells' };

  const result = csvStudentSchema.safeParse(fields);
  if (result.success) return result.data;
  const code = result.error.issues[0]?.message;
  if (code === 'invalidPhone') return { ...row, reason: code, value: getExcerpt(fields.phone) };
  if (code === 'invalidEmail') return { ...row, reason: code, value: getExcerpt(fields.email) };
  return { ...row, reason: code === 'nameTooLong' || code === 'textTooLong' ? code : 'missingName' };
}

function getRowKey({ cells }: CsvRow): string {
  return cells.join('\n').trim().toLowerCase();
}

export function readStudents(table: StudentTable, mapping: ColumnMapping): StudentCsv {
  const [headerKey] = mapping.hasHeader ? table.rows.slice(0, 1).map(getRowKey) : [];
  const results = getDataRows(table, mapping.hasHeader)
    // Lists that were pasted together repeat their header.
    .filter((row) => getRowKey(row) !== headerKey)
    .map((row) => readRow(row, mapping));
  return {
    students: results.filter((result) => 'name' in result),
    unreadableRows: results.filter((result) => 'reason' in result),
  };
}

/** Reads `text` with the detected columns. Throws csvEmpty or csvTooManyRows. */
export function parseStudentCsv(text: string): StudentCsv {
  const table = readStudentTable(text);
  return readStudents(table, table.detectedMapping);
}
