import { type ReactNode, useState } from 'react';

import { ContactRows } from '../../../components/ContactRows';
import { Avatar, IconButton, Inline, Sheet, Stack, Text } from '../../../components/ui';
import type { StudentDetail } from '../../../db/students/getStudentDetail';
import { useLocalization } from '../../../hooks/useLocalization';
import { joinDetails } from '../../../i18n/phrases';

export function StudentIdentity({ student }: { student: StudentDetail }): ReactNode {
  const { t } = useLocalization();
  const [isContactOpen, setIsContactOpen] = useState(false);
  const { name, guardianName, phone, email, siblingNames } = student;
  const details = joinDetails(
    guardianName,
    siblingNames.length > 0 &&
      t('families.siblingNames', {
        count: siblingNames.length,
        names: siblingNames.join(t('common.listSeparator')),
      }),
  );
  return (
    <Inline gap="md">
      <Avatar name={name} isLarge />
      <Stack gap="none" fill>
        <Text role="heading" variant="heading">
          {name}
        </Text>
        {details !== '' && (
          <Text variant="caption" tone="textSecondary">
            {details}
          </Text>
        )}
      </Stack>
      {(phone !== '' || email !== '') && (
        <IconButton
          variant="tile"
          icon={phone === '' ? 'mail-outline' : 'call-outline'}
          label={t('students.editor.contactSection')}
          onPress={() => setIsContactOpen(true)}
        />
      )}
      {isContactOpen && (
        <Sheet title={guardianName || name} onClose={() => setIsContactOpen(false)}>
          <ContactRows phone={phone} email={email} />
        </Sheet>
      )}
    </Inline>
  );
}
