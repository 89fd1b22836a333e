import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { JoinClassSheet } from '../../../components/JoinClassSheet';
import { Button, ErrorBanner } from '../../../components/ui';
import { listClassOptions } from '../../../db/options';
import { useLocalization } from '../../../hooks/useLocalization';
import { useQuery } from '../../../hooks/useQuery';

/** Enrols the student, or offers to create a class while there is none to choose. */
export function JoinClassButton({ studentId }: { studentId: string }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  const query = useQuery(listClassOptions);
  if (query.status === 'error') return <ErrorBanner query={query} />;

  if (query.data.every(({ isArchived }) => isArchived))
    return (
      <Button
        variant="text"
        label={t('classes.add')}
        onPress={() => navigation.navigate('ClassEditor', {})}
      />
    );
  return (
    <>
      <Button variant="text" label={t('students.detail.joinClass')} onPress={() => setIsOpen(true)} />
      {isOpen && <JoinClassSheet studentId={studentId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
