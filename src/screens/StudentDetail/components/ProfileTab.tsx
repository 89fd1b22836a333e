import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { ClassList } from '../../../components/ClassList';
import { ContactRows } from '../../../components/ContactRows';
import { SiblingSheet } from '../../../components/SiblingSheet';
import { Button, EmptySection, IconTile, Row, RowGroup, Section, Stack } from '../../../components/ui';
import type { StudentDetail } from '../../../db/students/getStudentDetail';
import { useLocalization } from '../../../hooks/useLocalization';
import { JoinClassButton } from './JoinClassButton';

function FamilyRow({ student: { id, familyId, siblingNames } }: { student: StudentDetail }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const [isLinking, setIsLinking] = useState(false);
  const leading = <IconTile icon="people-outline" tone="secondary" />;
  if (familyId !== null) {
    return (
      <Row
        title={t('families.title')}
        subtitle={siblingNames.join(t('common.listSeparator'))}
        leading={leading}
        onPress={() => navigation.navigate('FamilyDetail', { familyId })}
      />
    );
  }
  return (
    <>
      <Row
        title={t('families.link')}
        subtitle={t('families.linkHint')}
        leading={leading}
        onPress={() => setIsLinking(true)}
      />
      {isLinking && <SiblingSheet studentId={id} onClose={() => setIsLinking(false)} />}
    </>
  );
}

export function ProfileTab({ student }: { student: StudentDetail }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const { id: studentId, phone, email } = student;
  return (
    <Stack gap="lg">
      <ContactRows phone={phone} email={email} />
      {phone === '' && email === '' && (
        <EmptySection icon="call-outline" hint={t('students.detail.noContacts')}>
          <Button
            variant="text"
            label={t('students.detail.addContacts')}
            onPress={() => navigation.navigate('StudentEditor', { studentId })}
          />
        </EmptySection>
      )}
      <RowGroup>
        <FamilyRow student={student} />
      </RowGroup>
      <Section title={t('students.detail.classes')}>
        <ClassList
          classes={student.classes}
          emptyHint={t('students.detail.noClasses')}
          emptyAction={<JoinClassButton studentId={studentId} />}
        />
      </Section>
    </Stack>
  );
}
