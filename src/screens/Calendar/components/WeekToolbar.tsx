import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, Inline, Text, Touchable } from '../../../components/ui';
import { MAX_DISPLAY_FONT_SCALE, SPACING } from '../../../constants/theme';
import { addDays, type LocalDate } from '../../../core/dates';
import { getWeekIndex, getWeekStartDate } from '../../../core/weekLayout';
import type { CalendarWeek } from '../../../db/calendar/getCalendarWeek';
import { useDialogs } from '../../../hooks/useDialogs';
import { useFontScale } from '../../../hooks/useFontScale';
import { useLocalization } from '../../../hooks/useLocalization';
import { TeacherFilter } from './TeacherFilter';

interface WeekToolbarProps {
  week: CalendarWeek;
  weekIndex: number;
  /** The date that the date picker opens on. */
  focusDate: LocalDate;
  onWeekChange: (weekIndex: number) => void;
  onTeacherChange: (teacherId: string | null) => void;
}

/** Fixed, which keeps the next-week button under the thumb while the text changes. */
const RANGE_WIDTH = 144;

export function WeekToolbar({
  week,
  weekIndex,
  focusDate,
  onWeekChange,
  onTeacherChange,
}: WeekToolbarProps): ReactNode {
  const navigation = useNavigation();
  const { t, formatter } = useLocalization();
  const { pickDate, showActions } = useDialogs();
  const rangeWidth = RANGE_WIDTH * Math.min(useFontScale(), MAX_DISPLAY_FONT_SCALE);
  const startDate = getWeekStartDate(weekIndex, formatter.firstWeekday);
  const rangeText = [startDate, addDays(startDate, 6)]
    .map((date) => formatter.formatDate(date, 'dayMonth'))
    .join(' – ');

  async function jumpToDate(): Promise<void> {
    const date = await pickDate(t('calendar.goToDate'), focusDate);
    if (date !== null) onWeekChange(getWeekIndex(date, formatter.firstWeekday));
  }

  function showMoreActions(): void {
    showActions(t('common.tabs.Calendar'), [
      { label: t('calendar.goToDate'), icon: 'calendar-outline', onPress: jumpToDate },
      {
        label: t('calendar.daysOff.title'),
        icon: 'sunny-outline',
        onPress: () => navigation.navigate('DaysOff'),
      },
      { label: t('classes.title'), icon: 'book-outline', onPress: () => navigation.navigate('Classes') },
    ]);
  }

  return (
    <Inline gap="none" justify="space-between" style={styles.toolbar}>
      <Inline gap="none" style={styles.shrinkable}>
        <IconButton
          icon="chevron-back"
          label={t('calendar.previousWeek')}
          onPress={() => onWeekChange(weekIndex - 1)}
        />
        <Touchable
          aria-label={`${t('calendar.goToDate')}: ${rangeText}`}
          onPress={() => void jumpToDate()}
          style={[styles.shrinkable, styles.range, { flexBasis: rangeWidth }]}
        >
          <Text
            variant="bodyStrong"
            tone="primary"
            align="center"
            maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
          >
            {rangeText}
          </Text>
        </Touchable>
        <IconButton
          icon="chevron-forward"
          label={t('calendar.nextWeek')}
          onPress={() => onWeekChange(weekIndex + 1)}
        />
      </Inline>
      <Inline gap="none">
        <TeacherFilter week={week} onChange={onTeacherChange} />
        <IconButton icon="ellipsis-horizontal" label={t('common.moreActions')} onPress={showMoreActions} />
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the first chevron, not its 44-point target, with the gutter.
  toolbar: { marginLeft: -SPACING.lg, marginTop: -SPACING.sm },
  shrinkable: { flexShrink: 1 },
  range: { justifyContent: 'center' },
});
