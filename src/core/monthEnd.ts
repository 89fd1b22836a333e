import { getMonthPart, type LocalDate, type LocalMonth } from './dates';

interface DatedLine {
  serviceDate: LocalDate | null;
}

export interface MonthSplit<Line> {
  /** Lines up to the end of the month, and lines without a date, such as packages. */
  dueLines: Line[];
  laterLines: Line[];
}

export function splitLinesAtMonthEnd<Line extends DatedLine>(
  lines: readonly Line[],
  month: LocalMonth,
): MonthSplit<Line> {
  const isLater = ({ serviceDate }: Line): boolean =>
    serviceDate !== null && getMonthPart(serviceDate) > month;
  return { dueLines: lines.filter((line) => !isLater(line)), laterLines: lines.filter(isLater) };
}
