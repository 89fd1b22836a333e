import type { ReactNode } from 'react';

import { Banner, ErrorBanner } from '../../../components/ui';
import type { DateRange } from '../../../core/dates';
import { type DayOffPreview, previewDayOff } from '../../../db/daysOff/createDayOff';
import { useLocalization } from '../../../hooks/useLocalization';
import { useQuery } from '../../../hooks/useQuery';
import type { Localization } from '../../../i18n';
import { formatSessionName, joinDetails } from '../../../i18n/phrases';

function formatPreviewHint(
  localization: Localization,
  { keptSessions, unlistedKeptCount }: DayOffPreview,
): string {
  const { t, formatter } = localization;
  const lines: string[] = [t('calendar.daysOff.previewHint')];
  if (keptSessions.length > 0) lines.push('', t('calendar.daysOff.keptSessions'));
  for (const session of keptSessions)
    lines.push(
      joinDetails(
        formatSessionName(localization, session),
        formatter.formatDate(session.startsAt, 'weekdayDayMonth'),
      ),
    );
  if (unlistedKeptCount > 0)
    lines.push(t('calendar.daysOff.moreKeptSessions', { number: formatter.formatNumber(unlistedKeptCount) }));
  return lines.join('\n');
}

export function CancellationPreview({
  range,
  classIds,
}: {
  range: DateRange;
  classIds: string[];
}): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const query = useQuery(previewDayOff, range, classIds);
  if (query.status === 'error') return <ErrorBanner query={query} />;
  const count = query.data.cancelledCount;
  return (
    <Banner
      tone={count > 0 ? 'warning' : 'primary'}
      icon="sunny-outline"
      title={count > 0 ? t('calendar.daysOff.preview', { count }) : t('calendar.daysOff.noSessions')}
      message={formatPreviewHint(localization, query.data)}
    />
  );
}
