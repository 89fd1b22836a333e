import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { LinkedPlans } from '../../../components/LinkedPlans';
import { Button, Card, EmptySection, Stack, Text } from '../../../components/ui';
import type { Student } from '../../../db/schema';
import { useLocalization } from '../../../hooks/useLocalization';

export function NotesTab({ student: { id: studentId, notes } }: { student: Student }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocalization();
  return (
    <Stack gap="lg">
      {notes === '' ? (
        <EmptySection icon="create-outline" hint={t('students.detail.noNotes')}>
          <Button
            variant="text"
            label={t('students.detail.addNotes')}
            onPress={() => navigation.navigate('StudentEditor', { studentId })}
          />
        </EmptySection>
      ) : (
        <Card>
          <Text selectable>{notes}</Text>
        </Card>
      )}
      <LinkedPlans studentId={studentId} />
    </Stack>
  );
}
