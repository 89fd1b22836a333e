import { createIntegerSchema, parseInput } from '../../core/validation';
import type { DatabaseContext } from '../context';
import { updateProfile } from '../profile/profile';
import { MAX_REMINDER_LEAD_MINUTES } from '../schema';

const leadMinutesSchema = createIntegerSchema(0, MAX_REMINDER_LEAD_MINUTES, 'invalidValue');

export function saveReminderLead(context: DatabaseContext, leadMinutes: number): void {
  updateProfile(context, { reminderLeadMinutes: parseInput(leadMinutesSchema, leadMinutes) });
}
