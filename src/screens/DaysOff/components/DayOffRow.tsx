import type { ReactNode } from 'react';

import { DateTile, IconButton, Row } from '../../../components/ui';
import type { DayOffSummary } from '../../../db/daysOff/listDaysOff';
import { removeDayOff } from '../../../db/daysOff/removeDayOff';
import { useCommand } from '../../../hooks/useCommand';
import { useLocalization } from '../../../hooks/useLocalization';
import { useToday } from '../../../hooks/useNow';
import { useToast } from '../../../hooks/useToast';
import { joinDetails } from '../../../i18n/phrases';
import { formatDateSpan } from '../../../i18n/schedulePhrases';

export function DayOffRow({ dayOff }: { dayOff: DayOffSummary }): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const today = useToday();
  const runCommand = useCommand();
  const showToast = useToast();
  const name = dayOff.name || t('calendar.daysOff.defaultName');
  const scope =
    dayOff.classIds === null
      ? t('calendar.daysOff.allClasses')
      : dayOff.classNames.join(t('common.listSeparator'));

  function handleRemove(): Promise<boolean> {
    return runCommand((context) => removeDayOff(context, dayOff.id), {
      confirmation: {
        title: t('calendar.daysOff.removeTitle'),
        confirmLabel: t('common.remove'),
        isDestructive: true,
      },
      onSuccess: () => showToast({ message: t('calendar.daysOff.removed') }),
    });
  }

  return (
    <Row
      title={name}
      subtitle={[
        joinDetails(formatDateSpan(localization, dayOff, today), scope),
        t('calendar.daysOff.cancelled', { count: dayOff.cancelledSessionCount }),
      ].join('\n')}
      leading={
        <DateTile date={dayOff.startDate} tone={dayOff.endDate < today ? 'textSecondary' : 'accent'} />
      }
      trailing={
        <IconButton
          icon="trash-outline"
          label={t('calendar.daysOff.remove', { name })}
          onPress={handleRemove}
        />
      }
    />
  );
}
