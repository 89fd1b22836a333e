import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

import { isImageName, type TableSection } from '../../core/backupFormat';
import { isCurrencyCode } from '../../core/currencies';
import { getDatePart, getTimePart } from '../../core/dates';
import { colorSchema } from '../classes/saveClass';
import { getBackupTable } from './backupTables';

// Wider than the years that a form accepts, since expiry dates and a wrong clock exceed those.
const YEAR_PATTERN = /^(19[6-9]|2[01]\d)\d-/;
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const weekdaysSchema = z.array(z.int().min(0).max(6)).max(7);
const timestampSchema = z.iso.datetime();

function isDate(text: string): boolean {
  return YEAR_PATTERN.test(text) && z.regexes.date.test(text);
}

/** The format of a text column follows from its property name in the schema. The first match applies. */
const TEXT_FORMATS: [namePattern: RegExp, isValid: (text: string) => boolean][] = [
  [/^id$|Id$/, (text) => text !== ''],
  [/^date$|Date$/, isDate],
  [/^month$|Month$/, (text) => isDate(`${text}-01`)],
  [/Time$/, (text) => TIME_PATTERN.test(text)],
  [
    /^startsAt$/,
    (text) => isDate(getDatePart(text)) && text[10] === 'T' && TIME_PATTERN.test(getTimePart(text)),
  ],
  [/^createdAt$/, (text) => timestampSchema.safeParse(text).success],
  [/^currency$/, isCurrencyCode],
  [/^color$/, (text) => colorSchema.safeParse(text).success],
  [/FileName$/, isImageName],
  [/^weekdays$/, (text) => weekdaysSchema.safeParse(JSON.parse(text)).success],
];

/** Checks what SQLite does not: types and text formats. CHECK constraints cover ranges and enums. */
function createValueCheck(column: SQLiteColumn): (value: unknown) => boolean {
  const isValidText = TEXT_FORMATS.find(([namePattern]) => namePattern.test(column.name))?.[1];
  const { dataType, notNull } = column;
  return (value) => {
    if (value === null) return !notNull;
    if (dataType === 'boolean') return value === 0 || value === 1;
    if (dataType === 'number') return Number.isSafeInteger(value);
    // iOS truncates SQLite text at NUL.
    return typeof value === 'string' && !value.includes('\0') && (isValidText?.(value) ?? true);
  };
}

/** Throws unless the section has the columns of its table and a valid value in each of them. */
export function checkTableSection(section: TableSection): void {
  const { name, columns, columnNames } = getBackupTable(section.table);
  if (JSON.stringify(section.columns) !== JSON.stringify(columnNames))
    throw new Error(`The columns of ${name} differ from ${columnNames.join(', ')}`);

  const valueChecks = columns.map(createValueCheck);
  for (const row of section.rows) {
    if (!Array.isArray(row) || row.length !== columns.length)
      throw new Error(`A row of ${name} is not an array of ${columns.length} values`);
    const invalidIndex = valueChecks.findIndex((isValid, index) => !isValid(row[index]));
    if (invalidIndex !== -1) throw new Error(`${name}.${columnNames[invalidIndex]} has an invalid value`);
  }
}
