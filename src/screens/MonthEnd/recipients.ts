import { groupBy } from '../../core/collections';
import type { Formatter } from '../../core/formatter';
import { type Money, sumAmounts } from '../../core/money';
import type { StudentBill } from '../../db/monthEnd/monthEndReview';

/** A family, or a student without one, who receives one document. */
export interface Recipient {
  id: string;
  name: string;
  bills: StudentBill[];
}

export function getBillTotal(bills: StudentBill[]): Money {
  return sumAmounts(bills.map(({ totalAmount }) => totalAmount));
}

/** Returns the recipients of `bills` in alphabetical order. */
export function listRecipients({ sortByName }: Formatter, bills: StudentBill[]): Recipient[] {
  const groups = groupBy(
    sortByName(bills, ({ studentName }) => studentName),
    ({ recipientId }) => recipientId,
  );
  const recipients = [...groups].map(([id, group]) => ({
    id,
    name: group[0]?.recipientName ?? '',
    bills: group,
  }));
  return sortByName(recipients, ({ name }) => name);
}
