import type { DatabaseContext } from '../../src/db/context';
import { createProfile } from '../../src/db/profile/profile';
import { saveStudent } from '../../src/db/students/saveStudent';

export function seedBusiness(context: DatabaseContext): void {
  createProfile(context, { businessName: "Marta's Study Room", currency: 'EUR' });
  for (const name of ['Lucía Ortega', 'Pablo Ortega', 'Nguyễn Minh', 'Haruto Sato', 'Ji-woo Park'])
    saveStudent(context, { name, guardianName: 'Elena Ortega' });
}
