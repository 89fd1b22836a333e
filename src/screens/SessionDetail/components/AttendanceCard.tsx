import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar, Card, Chip, Inline, Stack, Text, Touchable } from '../../../components/ui';
import { SPACING } from '../../../constants/theme';
import type { Mark } from '../../../core/attendance';
import { getMarkEffect } from '../../../core/markEffect';
import type { AttendanceEntry } from '../../../db/attendance/listAttendanceEntries';
import { useLocalization } from '../../../hooks/useLocalization';
import { formatMakeup } from '../../../i18n/absencePhrases';
import { formatMarkEffect } from '../../../i18n/markEffectPhrases';
import { joinDetails } from '../../../i18n/phrases';
import { MarkPicker } from './MarkPicker';

interface AttendanceCardProps {
  entry: AttendanceEntry;
  mark: Mark | null;
  onChangeMark: (mark: Mark | null) => void;
  onScheduleMakeup: () => void;
}

export function AttendanceCard({
  entry,
  mark,
  onChangeMark,
  onScheduleMakeup,
}: AttendanceCardProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { studentName } = entry;
  const settledAbsence = mark === 'absent_excused' && entry.absence?.state !== 'open' ? entry.absence : null;
  const caption = joinDetails(
    formatMarkEffect(localization, getMarkEffect(entry, mark)),
    settledAbsence && (formatMakeup(localization, settledAbsence) ?? t('absences.waive')),
  );
  const makeupButton = (
    <Touchable
      aria-label={t('sessions.studentAction', { action: t('absences.schedule'), name: studentName })}
      onPress={onScheduleMakeup}
      style={styles.makeup}
    >
      <Chip label={t('absences.schedule')} tone="secondary" isPending />
    </Touchable>
  );

  return (
    <Card>
      <Inline wrap justify="flex-end" style={styles.header}>
        <Inline gap="md" style={styles.student}>
          <Avatar name={studentName} />
          <Stack gap="none" fill>
            <Text variant="rowTitle">{studentName}</Text>
            <Text variant="caption" tone="textSecondary">
              {caption}
            </Text>
          </Stack>
        </Inline>
        {mark === 'absent_excused' && settledAbsence === null && makeupButton}
      </Inline>
      <MarkPicker studentName={studentName} value={mark} onChange={onChangeMark} />
      {/* A no-show's caption describes its charge and leaves no room beside it. */}
      {mark === 'absent_unexcused' && (
        <Inline justify="flex-end" style={styles.footer}>
          {makeupButton}
        </Inline>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { rowGap: 0 },
  student: { flexGrow: 1, flexBasis: 160 },
  footer: { marginVertical: -SPACING.sm },
  makeup: { justifyContent: 'center', maxWidth: '100%' },
});
