import { AppError } from '../errors';
import { emailSchema, phoneSchema } from '../validation';
import { CSV_DELIMITERS, type CsvRow, getExcerpt, readCsvRows } from './readCsv';
import { type ColumnRole, detectColumnRoles, hasNameColumn } from './studentColumns';

export interface ColumnMapping {
  /** If false, the table's first row is a student. */
  hasHeader: boolean;
  /** By column index; null leaves the column out. */
  roles: (ColumnRole | null)[];
}

/** The rows of a file from its header on. */
export interface StudentTable {
  rows: CsvRow[];
  detectedMapping: ColumnMapping;
}

export interface TableColumn {
  index: number;
  header: string;
  /** The first value in the column. */
  sample: string;
}

const MAX_ROW_COUNT = 5000;
const HEADER_SEARCH_ROW_COUNT = 20;

function countFilledCells({ cells }: CsvRow): number {
  return cells.filter((cell) => cell !== '').length;
}

/** Known headers count most. With none, the table starts at the first row that has several cells. */
function scoreHeader(row: CsvRow): number {
  const knownHeaderCount = detectColumnRoles(row.cells).filter((role) => role !== null).length;
  return 2 * knownHeaderCount + (countFilledCells(row) > 1 ? 1 : 0);
}

/** Chooses the delimiter and first row together, because a title above the header defeats guessing either alone. */
function locateTable(text: string): { delimiter: string; firstRowIndex: number } {
  let best = { delimiter: ',', firstRowIndex: 0, score: 0 };
  for (const delimiter of CSV_DELIMITERS) {
    readCsvRows(text, delimiter, HEADER_SEARCH_ROW_COUNT).forEach((row, firstRowIndex) => {
      const score = scoreHeader(row);
      const isBetter = score > best.score || (score === best.score && firstRowIndex < best.firstRowIndex);
      if (isBetter) best = { delimiter, firstRowIndex, score };
    });
  }
  return best;
}

function isContact(cell: string): boolean {
  return cell !== '' && (phoneSchema.safeParse(cell).success || emailSchema.safeParse(cell).success);
}

export function getDataRows({ rows }: Pick<StudentTable, 'rows'>, hasHeader: boolean): CsvRow[] {
  return hasHeader ? rows.slice(1) : rows;
}

/** Throws csvEmpty or csvTooManyRows. */
export function readStudentTable(text: string): StudentTable {
  const { delimiter, firstRowIndex } = locateTable(text);
  // One row more than the limit, after the header, shows that the limit is exceeded.
  const rows = readCsvRows(text, delimiter, firstRowIndex + MAX_ROW_COUNT + 2).slice(firstRowIndex);
  const firstCells = rows[0]?.cells ?? [];
  const roles = detectColumnRoles(firstCells);
  const hasHeader = hasNameColumn(roles) || !firstCells.some(isContact);

  const dataRowCount = getDataRows({ rows }, hasHeader).length;
  if (dataRowCount === 0) throw new AppError('csvEmpty');
  if (dataRowCount > MAX_ROW_COUNT) throw new AppError('csvTooManyRows');
  return { rows, detectedMapping: { hasHeader, roles: hasHeader ? roles : [] } };
}

/** Returns the columns that hold a value in any row. */
export function listTableColumns(table: StudentTable, hasHeader: boolean): TableColumn[] {
  const headers = (hasHeader && table.rows[0]?.cells) || [];
  const columns = new Map<number, TableColumn>();
  for (const { cells } of getDataRows(table, hasHeader)) {
    cells.forEach((sample, index) => {
      if (sample !== '' && !columns.has(index))
        columns.set(index, { index, header: getExcerpt(headers[index] ?? ''), sample: getExcerpt(sample) });
    });
  }
  return [...columns.values()].sort((left, right) => left.index - right.index);
}

export function setColumnRole(
  mapping: ColumnMapping,
  columnIndex: number,
  role: ColumnRole | null,
): ColumnMapping {
  const length = Math.max(mapping.roles.length, columnIndex + 1);
  return {
    ...mapping,
    roles: Array.from({ length }, (_, index) =>
      index === columnIndex ? role : (mapping.roles[index] ?? null),
    ),
  };
}
