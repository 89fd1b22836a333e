import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { ClassField } from '../../../components/RecordFields';
import { Banner, DateField, ErrorBanner, FieldRow, FormSheet, TextField } from '../../../components/ui';
import type { DateRange } from '../../../core/dates';
import {
  createDayOff,
  type DayOffPreview,
  dayOffSchema,
  previewDayOff,
} from '../../../db/daysOff/createDayOff';
import { useCommandForm } from '../../../hooks/useCommandForm';
import { useLocalization } from '../../../hooks/useLocalization';
import { useToday } from '../../../hooks/useNow';
import { useQuery } from '../../../hooks/useQuery';
import { useToast } from '../../../hooks/useToast';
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

function CancellationPreview({ range, classIds }: { range: DateRange; classIds: string[] }): ReactNode {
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

export function DayOffSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLocalization();
  const today = useToday();
  const showToast = useToast();
  const form = useCommandForm({
    schema: dayOffSchema,
    defaultValues: { name: '', startDate: today, endDate: today, classIds: [] },
    save: createDayOff,
    onSaved() {
      showToast({ message: t('common.saved') });
      onClose();
    },
  });
  const { control, getValues, setValue } = form;
  const [startDate, endDate, classIds] = useWatch({ control, name: ['startDate', 'endDate', 'classIds'] });

  // The last day follows the first, so that a single day takes one pick.
  useEffect(() => {
    if (getValues('endDate') < startDate) setValue('endDate', startDate, { shouldValidate: true });
  }, [startDate, getValues, setValue]);

  return (
    <FormSheet form={form} title={t('calendar.daysOff.add')} onClose={onClose}>
      <FieldRow>
        <DateField control={control} name="startDate" label={t('calendar.daysOff.startDate')} />
        <DateField control={control} name="endDate" label={t('calendar.daysOff.endDate')} />
      </FieldRow>
      <ClassField
        control={control}
        name="classIds"
        label={t('classes.title')}
        placeholder={t('calendar.daysOff.allClasses')}
        isMultiple
        isOptional
      />
      <TextField
        control={control}
        name="name"
        label={t('calendar.daysOff.name')}
        placeholder={t('calendar.daysOff.namePlaceholder')}
        isLast
      />
      <CancellationPreview range={{ startDate, endDate }} classIds={classIds ?? []} />
    </FormSheet>
  );
}
