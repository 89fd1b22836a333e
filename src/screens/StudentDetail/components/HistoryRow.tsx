import type { ReactNode } from 'react';

import { AbsenceRow } from '../../../components/AbsenceRow';
import { InvoiceRow } from '../../../components/InvoiceRow';
import { MarkedLessonRow } from '../../../components/MarkedLessonRow';
import { PaymentRow } from '../../../components/PaymentRow';
import type { HistoryEntry } from '../../../db/students/listStudentHistory';

export function HistoryRow({ entry }: { entry: HistoryEntry }): ReactNode {
  switch (entry.kind) {
    case 'attendance':
      return <MarkedLessonRow lesson={entry.record} />;
    case 'invoices':
      return <InvoiceRow invoice={entry.record} />;
    case 'payments':
      return <PaymentRow payment={entry.record} />;
    case 'absences':
      return <AbsenceRow absence={entry.record} />;
  }
}
