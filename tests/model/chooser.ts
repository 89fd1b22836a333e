import { addDays, getMonthPart } from '../../src/core/dates';
import { requireRecord } from '../../src/core/errors';
import { getToday } from '../../src/db/context';
import { sessions } from '../../src/db/schema';
import { startsWithin } from '../../src/db/sessions/sessionExpressions';

/** Turns the generated `numbers` into choices among the current records. An empty table rejects the step. */
export function createChooser(context, numbers) {
  let index = 0;
  const chooseOne = (items) => items[numbers[index++ % numbers.length] % items.length];
  const chooseRow = (table) => requireRecord(chooseOne(context.db.select().from(table).all()));
  const chooseDate = () => addDays(getToday(context), chooseOne([-20, -7, -1, 0, 2, 9]));
  const recentRange = { startDate: addDays(getToday(context), -21), endDate: addDays(getToday(context), 9) };
  return {
    context,
    chooseOne,
    chooseRow,
    chooseDate,
    chooseId: (table) => chooseRow(table).id,
    chooseMonth: () => getMonthPart(chooseDate()),
    chooseAmount: () => chooseOne([0, 16_100, 35_000, 35_000, 100_500, 300_000]),
    chooseSessionId: () =>
      requireRecord(
        chooseOne(
          context.db
            .select()
            .from(sessions)
            .where(startsWithin(recentRange))
            .orderBy(sessions.startsAt)
            .all(),
        ),
      ).id,
  };
}
