import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Button, FormScreen, IconButton } from '../../../components/ui';
import type { SessionDetail } from '../../../db/sessions/getSessionDetail';
import { useCloseWithoutSaving } from '../../../hooks/useCloseWithoutSaving';
import { useLocalization } from '../../../hooks/useLocalization';
import { formatSessionName, formatTimeRange, joinDetails } from '../../../i18n/phrases';
import { useAttendanceForm } from '../useAttendanceForm';
import { useSessionActions } from '../useSessionActions';
import { AttendanceSection } from './AttendanceSection';
import { CancelledBanner } from './CancelledBanner';
import { LessonSection } from './LessonSection';
import { PreviousLessonSection } from './PreviousLessonSection';
import { SummarySheet } from './SummarySheet';

export function SessionForm({ session }: { session: SessionDetail }): ReactNode {
  const navigation = useNavigation();
  const localization = useLocalization();
  const { t, formatter } = localization;
  const [isSummaryOpen, setIsSummaryOpen] = useState(false);
  const attendance = useAttendanceForm(session);
  const { form } = attendance;
  const { guardedForm, closeWithoutSaving } = useCloseWithoutSaving(form);
  const { showMenu, reinstate } = useSessionActions(session, closeWithoutSaving);
  const isCancelled = session.status === 'cancelled';

  async function saveAndClose(): Promise<boolean> {
    const isSaved = await form.submit();
    // The second tap of a double tap must not also close the previous screen.
    if (isSaved && navigation.isFocused()) navigation.goBack();
    return isSaved;
  }

  async function openSummary(): Promise<void> {
    if (await attendance.saveChanges()) setIsSummaryOpen(true);
  }

  return (
    <FormScreen
      form={{ ...guardedForm, submit: saveAndClose }}
      title={formatSessionName(localization, session)}
      subtitle={joinDetails(
        formatter.formatDate(session.startsAt, 'weekdayDayMonth'),
        formatTimeRange(localization, session),
        session.location,
        session.substituteName,
      )}
      actions={<IconButton icon="ellipsis-horizontal" label={t('common.moreActions')} onPress={showMenu} />}
      secondaryButton={
        !isCancelled && (
          <Button icon="share-outline" label={t('sessions.summary.share')} onPress={openSummary} />
        )
      }
    >
      {isCancelled ? (
        <CancelledBanner session={session} onReinstate={reinstate} />
      ) : (
        <AttendanceSection session={session} attendance={attendance} />
      )}
      <LessonSection control={form.control} />
      {session.previousLesson && <PreviousLessonSection lesson={session.previousLesson} />}
      {isSummaryOpen && <SummarySheet session={session} onClose={() => setIsSummaryOpen(false)} />}
    </FormScreen>
  );
}
