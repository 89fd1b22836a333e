import { createIntegerSchema, parseInput } from '../../core/validation';
import { type DatabaseContext, runCommand } from '../context';
import { profiles } from '../schema';

const MAX_LEAD_MINUTES = 10_080;
const leadMinutesSchema = createIntegerSchema(0, MAX_LEAD_MINUTES, 'invalidValue');

export function saveReminderLead(context: DatabaseContext, leadMinutes: number): void {
  const reminderLeadMinutes = parseInput(leadMinutesSchema, leadMinutes);
  runCommand(context, ({ db }) => {
    db.update(profiles).set({ reminderLeadMinutes }).run();
  });
}
