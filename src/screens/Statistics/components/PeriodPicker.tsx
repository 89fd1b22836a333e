import { type ReactNode, useState } from 'react';

import { DateRangeSheet } from '../../../components/DateRangeSheet';
import { PeriodNavigator } from '../../../components/PeriodNavigator';
import { PillTabs, Stack } from '../../../components/ui';
import { type DateRange, getEarlierDate, getLaterDate } from '../../../core/dates';
import { CALENDAR_UNITS, type CalendarUnit, getCalendarRange, shiftRange } from '../../../core/periods';
import { useLocalization } from '../../../hooks/useLocalization';
import { useToday } from '../../../hooks/useNow';
import { formatPeriod, formatShortPeriod } from '../../../i18n/periods';

export interface Period {
  unit: CalendarUnit | 'custom';
  range: DateRange;
}

export function PeriodPicker({
  period,
  onChange,
}: {
  period: Period;
  onChange: (period: Period) => void;
}): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const today = useToday();
  const [isChoosingRange, setIsChoosingRange] = useState(false);
  const { unit, range } = period;
  const options: { value: Period['unit']; label: string }[] = [
    ...CALENDAR_UNITS.map((value) => ({ value, label: t(`statistics.units.${value}`) })),
    {
      value: 'custom',
      label: unit === 'custom' ? formatShortPeriod(localization, range) : t('statistics.units.custom'),
    },
  ];

  function selectUnit(selectedUnit: Period['unit']): void {
    const dateNearestToday = getLaterDate(range.startDate, getEarlierDate(today, range.endDate));
    if (selectedUnit === 'custom') setIsChoosingRange(true);
    else onChange({ unit: selectedUnit, range: getCalendarRange(selectedUnit, dateNearestToday) });
  }

  function selectRange(selectedRange: DateRange): void {
    setIsChoosingRange(false);
    onChange({ unit: 'custom', range: selectedRange });
  }

  return (
    <Stack gap="sm">
      <PillTabs options={options} value={unit} onChange={selectUnit} />
      <PeriodNavigator
        title={formatPeriod(localization, range)}
        previousLabel={t('statistics.previousPeriod')}
        nextLabel={t('statistics.nextPeriod')}
        onShift={(stepCount) => onChange({ unit, range: shiftRange(range, stepCount) })}
      />
      {isChoosingRange && (
        <DateRangeSheet
          title={t('statistics.range.title')}
          initialRange={range}
          submitLabel={t('statistics.range.submit')}
          onSubmit={selectRange}
          onClose={() => setIsChoosingRange(false)}
        />
      )}
    </Stack>
  );
}
