import { z } from 'zod';

import { type CsvRow, getExcerpt } from './csv/readCsv';
import { type ColumnRole, isArchivedStatus } from './csv/studentColumns';
import { type ColumnMapping, getDataRows, readStudentTable, type StudentTable } from './csv/studentTable';
import { containsCjk } from './names';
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

/** Returns the non-empty cells of the columns that have one of `roles`, in the order of `roles`. */
type GetValues = (...roles: ColumnRole[]) => string[];

/** Google Contacts uses ` ::: `; people use the others. A slash can also be part of one phone number. */
const CONTACT_SEPARATOR = /:::|[;,\n]|\s\/\s/;
const EMPTY_CONTACT = /^(?:[-–—?]*|n\/?a|none)$/i;

function joinName(givenNames: string[], lastNames: string[]): string {
  const familyFirstName = [...lastNames, ...givenNames];
  if (familyFirstName.every((part) => /^[가-힣]+$/.test(part.normalize('NFC'))))
    return familyFirstName.join('');
  return (familyFirstName.every(containsCjk) ? familyFirstName : [...givenNames, ...lastNames]).join(' ');
}

function getStudentName(getValues: GetValues): string {
  const [fullName] = getValues('name');
  if (fullName !== undefined) return fullName;
  const leadingLastNames = getValues('leadingLastName');
  if (leadingLastNames.length > 0)
    return [...leadingLastNames, ...getValues('middleName', 'firstName')].join(' ');
  return joinName(getValues('firstName', 'middleName'), getValues('lastName'));
}

function splitContacts(cells: string[]): string[] {
  const contacts = cells
    .flatMap((cell) =>
      CONTACT_SEPARATOR.test(cell) && !phoneSchema.safeParse(cell).success
        ? cell.split(CONTACT_SEPARATOR)
        : cell,
    )
    .map((contact) => contact.trim());
  return [...new Set(contacts.filter((contact) => !EMPTY_CONTACT.test(contact)))];
}

function getStudentFields(getValues: GetValues): z.input<typeof csvStudentSchema> {
  const [phone = '', ...otherPhones] = splitContacts(getValues('phone', 'guardianPhone'));
  const [email = '', ...otherEmails] = splitContacts(getValues('email', 'guardianEmail'));
  const [familyKey = ''] = [
    ...getValues('familyId', 'familyName'),
    ...splitContacts(getValues('guardianEmail')),
  ];
  return {
    name: getStudentName(getValues),
    guardianName: joinName(getValues('guardianName'), getValues('guardianLastName')),
    phone,
    email,
    notes: getValues('notes').join('\n'),
    otherContacts: [...otherPhones, ...otherEmails].join('\n'),
    isArchived: getValues('status').some(isArchivedStatus),
    familyKey: familyKey.normalize('NFC').toLowerCase(),
    familyName: getValues('familyName')[0],
  };
}

function readRow(
  { rowNumber, cells, hasBrokenQuotes }: CsvRow,
  { hasHeader, roles }: ColumnMapping,
): CsvStudent | UnreadableRow {
  const fields = getStudentFields((...selectedRoles) =>
    selectedRoles.flatMap((role) => cells.filter((cell, index) => cell !== '' && roles[index] === role)),
  );
  const label = getExcerpt(fields.name || cells.filter((cell) => cell !== '').join(', '));
  const row = { rowNumber, label, value: '' };
  if (hasBrokenQuotes) return { ...row, reason: 'brokenQuotes' };
  // An unquoted separator inside a cell shifts the remaining values into the wrong columns.
  if (hasHeader && cells.slice(roles.length).some((cell) => cell !== ''))
    return { ...row, reason: 'extraCells' };

  const result = csvStudentSchema.safeParse(fields);
  if (result.success) return result.data;
  const code = result.error.issues[0]?.message;
  if (code === 'invalidPhone') return { ...row, reason: code, value: getExcerpt(fields.phone ?? '') };
  if (code === 'invalidEmail') return { ...row, reason: code, value: getExcerpt(fields.email ?? '') };
  return { ...row, reason: code === 'nameTooLong' || code === 'textTooLong' ? code : 'missingName' };
}

export function readStudents(table: StudentTable, mapping: ColumnMapping): StudentCsv {
  const header = mapping.hasHeader ? table.rows[0]?.cells.join('\n') : undefined;
  const results = getDataRows(table, mapping.hasHeader)
    // Lists that were pasted together repeat their header.
    .filter(({ cells }) => cells.join('\n') !== header)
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
