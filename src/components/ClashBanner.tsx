import type { ReactNode } from 'react';

import { type ClassBooking, listClassClashes } from '../db/classes/classClashes';
import { type Clash, listSessionClashes, type SessionBooking } from '../db/sessions/clashes';
import { useLocalization } from '../hooks/useLocalization';
import { useQuery } from '../hooks/useQuery';
import type { Localization } from '../i18n';
import { formatSessionName, formatTimeRange, joinDetails } from '../i18n/phrases';
import type { QueryResult } from '../state/queryStore';
import { Banner, ErrorBanner } from './ui';

const MAX_LISTED_CLASH_COUNT = 2;

function formatClash(localization: Localization, { session, names }: Clash): string {
  const { t, formatter } = localization;
  const description = joinDetails(
    formatSessionName(localization, session),
    formatter.formatDate(session.startsAt, 'weekdayDayMonth'),
    formatTimeRange(localization, session),
  );
  if (names.length === 0) return description;
  return t('calendar.clash.people', { names: names.join(t('common.listSeparator')), session: description });
}

function ClashWarning({ query }: { query: QueryResult<Clash[]> }): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  if (query.status === 'error') return <ErrorBanner query={query} />;
  if (query.data.length === 0) return null;

  const lines = query.data.slice(0, MAX_LISTED_CLASH_COUNT).map((clash) => formatClash(localization, clash));
  const unlistedCount = query.data.length - lines.length;
  if (unlistedCount > 0) lines.push(t('calendar.clash.more', { count: unlistedCount }));
  return (
    <Banner
      tone="warning"
      icon="warning-outline"
      title={t('calendar.clash.title')}
      message={[...lines, t('calendar.clash.hint')].join('\n')}
    />
  );
}

/** Warns if the teacher or a student of one session is already booked. Renders nothing otherwise. */
export function ClashBanner(booking: SessionBooking): ReactNode {
  return <ClashWarning query={useQuery(listSessionClashes, booking)} />;
}

/** The same warning for every upcoming occurrence of a class. */
export function ClassClashBanner(booking: ClassBooking): ReactNode {
  return <ClashWarning query={useQuery(listClassClashes, booking)} />;
}
