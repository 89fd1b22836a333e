import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ClassList } from '../../../components/ClassList';
import { ContactRows } from '../../../components/ContactRows';
import { SessionRow } from '../../../components/SessionRow';
import { Banner, Button, Card, IconButton, RowGroup, Screen, Section, Text } from '../../../components/ui';
import type { TeacherDetail } from '../../../db/teachers/getTeacherDetail';
import { useLocalization } from '../../../hooks/useLocalization';
import { useTeacherActions } from '../useTeacherActions';
import { TaughtSection } from './TaughtSection';

export function TeacherOverview({
  detail,
  onShowMore,
}: {
  detail: TeacherDetail;
  onShowMore: () => void;
}): ReactNode {
  const navigation = useNavigation();
  const { t, formatter } = useLocalization();
  const { showMenu, unarchiveTeacher } = useTeacherActions(detail);
  const { id, name, phone, email, notes, payRate, payRateUnit, isArchived } = detail.teacher;
  const actions = (
    <>
      <IconButton
        icon="create-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('TeacherEditor', { teacherId: id })}
      />
      <IconButton icon="ellipsis-horizontal" label={t('common.moreActions')} onPress={showMenu} />
    </>
  );
  const subtitle =
    payRate === null
      ? t('common.fields.teacher')
      : t(`teachers.rate.${payRateUnit}`, { amount: formatter.formatShortAmount(payRate) });

  return (
    <Screen title={name} subtitle={subtitle} actions={actions}>
      {isArchived && (
        <Banner
          icon="archive-outline"
          title={t('common.archived')}
          message={t('teachers.archivedMessage')}
          action={{ label: t('common.unarchive'), onPress: unarchiveTeacher }}
        />
      )}
      <ContactRows phone={phone} email={email} />
      {notes !== '' && (
        <Section title={t('common.fields.notes')}>
          <Card>
            <Text selectable>{notes}</Text>
          </Card>
        </Section>
      )}
      <Section title={t('teachers.classes')}>
        <ClassList
          classes={detail.classes}
          emptyHint={t('teachers.classesHint')}
          emptyAction={
            <Button
              variant="text"
              label={t('teachers.openClasses')}
              onPress={() => navigation.navigate('Classes')}
            />
          }
        />
      </Section>
      <TaughtSection detail={detail} onShowMore={onShowMore} />
      {detail.recentSessions.length > 0 && (
        <Section title={t('teachers.recentSessions')}>
          <RowGroup>
            {detail.recentSessions.map((session) => (
              <SessionRow key={session.id} session={session} showsDate />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
