import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Avatar, Row } from '../../../components/ui';
import type { StudentRate } from '../../../core/lessonBilling';
import { joinClass } from '../../../db/classes/enrollments';
import type { ClassMember } from '../../../db/classes/getClassDetail';
import type { Class } from '../../../db/schema';
import { useCommand } from '../../../hooks/useCommand';
import { useDialogs } from '../../../hooks/useDialogs';
import { useLocalization } from '../../../hooks/useLocalization';
import { useToday } from '../../../hooks/useNow';
import { useToast } from '../../../hooks/useToast';
import type { Localization } from '../../../i18n';
import { joinDetails } from '../../../i18n/phrases';
import { LeaveClassSheet } from './LeaveClassSheet';
import { RateSheet } from './RateSheet';

function formatRate(
  { t, formatter }: Localization,
  rate: StudentRate | undefined,
  { pricePerSession }: Class,
): string {
  if (rate && rate.monthlyFee !== null)
    return t('classes.perMonth', { amount: formatter.formatShortAmount(rate.monthlyFee) });
  if (rate?.sessionPrice === 0) return t('classes.rate.modes.free');
  return t('classes.perSession', {
    amount: formatter.formatShortAmount(rate?.sessionPrice ?? pricePerSession),
  });
}

export function MemberRow({ classRecord, member }: { classRecord: Class; member: ClassMember }): ReactNode {
  const navigation = useNavigation();
  const localization = useLocalization();
  const { t, formatter } = localization;
  const today = useToday();
  const { showActions } = useDialogs();
  const runCommand = useCommand();
  const showToast = useToast();
  const [openSheet, setOpenSheet] = useState<'rate' | 'leave' | null>(null);
  const { studentId, name, joinDate, endDate, currentRate, nextRate } = member;

  function clearEndDate(): Promise<boolean> {
    return runCommand(
      (context) => joinClass(context, { classId: classRecord.id, studentId, date: joinDate }),
      {
        onSuccess: () => showToast({ message: t('common.saved') }),
      },
    );
  }

  function showMemberActions(): void {
    showActions(name, [
      {
        label: t('classes.roster.openStudent'),
        icon: 'person-outline',
        onPress: () => navigation.navigate('StudentDetail', { studentId }),
      },
      { label: t('classes.rate.change'), icon: 'pricetag-outline', onPress: () => setOpenSheet('rate') },
      endDate !== null && {
        label: t('classes.roster.stay'),
        icon: 'arrow-undo-outline',
        onPress: clearEndDate,
      },
      endDate === null && {
        label: t('classes.roster.leave'),
        icon: 'exit-outline',
        isDestructive: true,
        onPress: () => setOpenSheet('leave'),
      },
    ]);
  }

  const subtitle = joinDetails(
    formatRate(localization, currentRate, classRecord),
    nextRate &&
      t('classes.rate.scheduled', {
        month: formatter.formatDate(nextRate.startDate, 'month'),
        rate: formatRate(localization, nextRate, classRecord),
      }),
    joinDate > today && t('classes.roster.joins', { date: formatter.formatDate(joinDate, 'dayMonth') }),
    endDate !== null && t('classes.roster.leaves', { date: formatter.formatDate(endDate, 'dayMonth') }),
  );
  const sheetProps = { classRecord, member, onClose: () => setOpenSheet(null) };
  return (
    <>
      <Row title={name} subtitle={subtitle} leading={<Avatar name={name} />} onPress={showMemberActions} />
      {openSheet === 'rate' && <RateSheet {...sheetProps} />}
      {openSheet === 'leave' && <LeaveClassSheet {...sheetProps} />}
    </>
  );
}
