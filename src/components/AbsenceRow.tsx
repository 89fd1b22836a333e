import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { AbsenceState } from '../core/attendance';
import { getDatePart } from '../core/dates';
import type { AbsenceListItem } from '../db/absences/listAbsences';
import { useLocalization } from '../hooks/useLocalization';
import { formatMakeup, formatMissedLesson } from '../i18n/absencePhrases';
import { Avatar, Chip, type ChipProps, DateTile, Row } from './ui';
import { useAbsenceMenu } from './useAbsenceMenu';

const STATE_STYLES: Record<AbsenceState, Omit<ChipProps, 'label'>> = {
  open: { tone: 'secondary', isPending: true },
  scheduled: { tone: 'secondary', icon: 'repeat' },
  completed: { tone: 'success', icon: 'checkmark' },
  waived: {},
};

/** An open absence opens the make-up editor. The row leads with the student if `showsStudent` is set, and otherwise with the date. */
export function AbsenceRow({
  absence,
  showsStudent,
}: {
  absence: AbsenceListItem;
  showsStudent?: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const localization = useLocalization();
  const showMenu = useAbsenceMenu(absence);
  const { t, formatter } = localization;
  const { id, state, studentName, sessionName, startsAt, makeupStartsAt } = absence;
  const showsMakeupDateInChip = showsStudent && state === 'scheduled' && makeupStartsAt !== null;
  const chipLabel = showsMakeupDateInChip
    ? formatter.formatDate(makeupStartsAt, 'dayMonth')
    : t(`absences.states.${state}`);
  const subtitleLines = [
    showsStudent && formatMissedLesson(localization, absence),
    !showsMakeupDateInChip && formatMakeup(localization, absence),
  ];
  return (
    <Row
      title={showsStudent ? studentName : sessionName}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      leading={
        showsStudent ? (
          <Avatar name={studentName} />
        ) : (
          <DateTile date={getDatePart(startsAt)} tone="secondary" />
        )
      }
      trailing={<Chip label={chipLabel} {...STATE_STYLES[state]} />}
      onPress={state === 'open' ? () => navigation.navigate('MakeupEditor', { absenceId: id }) : showMenu}
    />
  );
}
