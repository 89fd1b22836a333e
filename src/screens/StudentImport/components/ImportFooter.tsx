import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button, Text } from '../../../components/ui';
import type { CsvStudent } from '../../../core/studentCsv';
import { importStudents } from '../../../db/csv/importStudents';
import { useCommand } from '../../../hooks/useCommand';
import { useLocalization } from '../../../hooks/useLocalization';
import { useToast } from '../../../hooks/useToast';

export function ImportFooter({
  students,
  newCount,
  unreadableCount,
}: {
  students: CsvStudent[];
  newCount: number;
  unreadableCount: number;
}): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const runCommand = useCommand();
  const showToast = useToast();

  function handleImported(count: number): void {
    showToast({ message: t('studentImport.imported', { count }) });
    navigation.navigate('Tabs', { screen: 'Students' }, { pop: true });
  }

  return (
    <>
      {unreadableCount > 0 && (
        <Text variant="caption" tone="warning" align="center">
          {t('studentImport.unreadableWarning', { count: unreadableCount })}
        </Text>
      )}
      <Button
        variant="filled"
        label={t('studentImport.submit', { count: newCount })}
        onPress={() =>
          runCommand((context) => importStudents(context, students), { onSuccess: handleImported })
        }
      />
    </>
  );
}
