import { containsCjk } from '../names';
import { phoneSchema } from '../validation';
import { type ColumnRole, isArchivedStatus } from './studentColumns';

/** A row's values before validation. */
interface StudentFields {
  name: string;
  guardianName: string;
  phone: string;
  email: string;
  notes: string;
  otherContacts: string;
  isArchived: boolean;
  familyKey: string;
  familyName: string;
}

/** Returns the filled cells of the columns that have one of `roles`, in the order of `roles`. */
type GetValues = (...roles: ColumnRole[]) => string[];

/** Google Contacts uses ` ::: `; people use the others. A slash can also be part of one phone number. */
const CONTACT_SEPARATOR = /:::|[;,、/\n]| - /;
/** What people type, and spreadsheets print, in place of a missing value. */
const PLACEHOLDER = /^(?:[^\p{L}\p{N}]*|#?n\/a|#(?:ref|value)!|none|null|ninguno|không có|なし|없음)$/iu;

function isFilled(cell: string): boolean {
  // "Na" is a Vietnamese name, so this abbreviation is compared with its case.
  return !PLACEHOLDER.test(cell) && cell !== 'NA' && cell !== 'na';
}

function joinName(givenNames: string[], lastNames: string[]): string {
  // A "Name" column beside a "Last name" column may hold the whole name.
  if (givenNames.join(' ').endsWith(` ${lastNames.join(' ')}`)) return givenNames.join(' ');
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
    .flatMap((cell) => (phoneSchema.safeParse(cell).success ? cell : cell.split(CONTACT_SEPARATOR)))
    .map((contact) => contact.trim());
  return [...new Set(contacts.filter(isFilled))];
}

/** `roles` gives the role of each of `cells` by index. */
export function getStudentFields(cells: string[], roles: readonly (ColumnRole | null)[]): StudentFields {
  const getValues: GetValues = (...selectedRoles) =>
    selectedRoles.flatMap((role) => cells.filter((cell, index) => roles[index] === role && isFilled(cell)));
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
    notes: cells.filter((cell, index) => roles[index] === 'notes' && cell !== '').join('\n'),
    otherContacts: [...otherPhones, ...otherEmails].join('\n'),
    isArchived: getValues('status').some(isArchivedStatus),
    familyKey: familyKey.normalize('NFC').toLowerCase(),
    familyName: getValues('familyName')[0] ?? '',
  };
}
