import type { ReactNode } from 'react';

import { SessionRow } from '../../../components/SessionRow';
import { Banner, RowGroup, Stack } from '../../../components/ui';
import type { LocalMonth } from '../../../core/dates';
import type { MonthEndReview } from '../../../db/monthEnd/monthEndReview';
import { useLocalization } from '../../../hooks/useLocalization';

interface ReviewWarningsProps {
  review: MonthEndReview;
  onSelectMonth: (month: LocalMonth) => void;
}

/** What the totals leave out: unmarked sessions, and the oldest month whose fees were never billed. */
export function ReviewWarnings({ review, onSelectMonth }: ReviewWarningsProps): ReactNode {
  const { t, formatter } = useLocalization();
  const {
    unmarkedSessionCount,
    unmarkedSessions,
    unbilledMonths: [unbilledMonth],
  } = review;
  return (
    <>
      {unmarkedSessionCount > 0 && (
        <Stack gap="sm">
          <Banner
            tone="warning"
            icon="alert-circle-outline"
            title={t('monthEnd.unmarked.title', { count: unmarkedSessionCount })}
            message={t('monthEnd.unmarked.message')}
          />
          <RowGroup>
            {unmarkedSessions.map((session) => (
              <SessionRow key={session.id} session={session} showsDate />
            ))}
          </RowGroup>
        </Stack>
      )}
      {unbilledMonth !== undefined && (
        <Banner
          tone="warning"
          icon="calendar-outline"
          message={t('monthEnd.unbilled.message', {
            month: formatter.formatDate(unbilledMonth, 'monthYear'),
          })}
          action={{ label: t('monthEnd.unbilled.action'), onPress: () => onSelectMonth(unbilledMonth) }}
        />
      )}
    </>
  );
}
