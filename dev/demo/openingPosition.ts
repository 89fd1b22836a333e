import { fromUnits } from '../../src/core/money';
import type { DatabaseContext } from '../../src/db/context';
import { saveOpeningPosition } from '../../src/db/students/openingPosition';
import { saveStudent } from '../../src/db/students/saveStudent';

/** Adds a student who was moved in from a spreadsheet with prepaid sessions and a debt. */
export function seedOpeningPosition(context: DatabaseContext): void {
  const studentId = saveStudent(context, {
    name: 'Irene Castro',
    guardianName: 'Beatriz Castro',
    phone: '+34 600 00 00 06',
  });
  saveOpeningPosition(context, { studentId, sessionCount: 4, balanceKind: 'debt', amount: fromUnits(45) });
}
