import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { ContactRows } from '../../../components/ContactRows';
import { SiblingSheet } from '../../../components/SiblingSheet';
import { Button, EmptySection, IconTile, Row, RowGroup, Section, Stack } from '../../../components/ui';
import { resolveClassColor } from '../../../constants/theme';
import type { Class } from '../../../db/schema';
import type { StudentDetail } from '../../../db/students/getStudentDetail';
import { useLocalization } from '../../../hooks/useLocalization';
import { useTheme } from '../../../hooks/useTheme';
import { joinDetails } from '../../../i18n/phrases';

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

function ClassList({ classes }: { classes: Class[] }): ReactNode {
  const navigation = useNavigation();
  const { t, formatter } = useLocalization();
  const { colorScheme } = useTheme();
  if (classes.length === 0) {
    return (
      <EmptySection icon="book-outline" hint={t('students.detail.noClasses')}>
        <Button
          variant="text"
          label={t('students.detail.openClasses')}
          onPress={() => navigation.navigate('Classes')}
        />
      </EmptySection>
    );
  }
  return (
    <RowGroup>
      {formatter
        .sortByName(classes, ({ name }) => name)
        .map(({ id, name, color, subject, location }) => (
          <Row
            key={id}
            title={name}
            subtitle={joinDetails(subject, location)}
            leading={<IconTile icon="book-outline" color={resolveClassColor(color, colorScheme)} />}
            onPress={() => navigation.navigate('ClassDetail', { classId: id })}
          />
        ))}
    </RowGroup>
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
        <ClassList classes={student.classes} />
      </Section>
    </Stack>
  );
}
