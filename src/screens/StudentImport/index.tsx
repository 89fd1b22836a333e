import { type ReactNode, useState } from 'react';

import { Banner, Button, EmptyState, Screen, Text } from '../../components/ui';
import type { AppError } from '../../core/errors';
import { useCommand } from '../../hooks/useCommand';
import { useLocalization } from '../../hooks/useLocalization';
import { translateError } from '../../i18n';
import { pickStudentFile, type StudentFile } from '../../workflows/studentImport';
import { ImportPreview } from './components/ImportPreview';

export function StudentImportScreen(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const runCommand = useCommand();
  const [selection, setSelection] = useState<{ file: StudentFile; revision: number } | null>(null);
  const [error, setError] = useState<AppError | null>(null);

  function chooseFile(): Promise<boolean> {
    return runCommand(pickStudentFile, {
      onSuccess(file) {
        if (file !== null) setSelection({ file, revision: (selection?.revision ?? 0) + 1 });
      },
      // The message says how to save the file again, so it stays on screen instead of in a toast.
      onError(fileError) {
        setSelection(null);
        setError(fileError);
        return true;
      },
    });
  }

  if (selection)
    return <ImportPreview key={selection.revision} file={selection.file} onChooseFile={chooseFile} />;
  return (
    <Screen title={t('studentImport.title')}>
      {error && (
        <Banner tone="danger" icon="alert-circle-outline" message={translateError(localization, error)} />
      )}
      <EmptyState
        icon="document-text-outline"
        title={t('studentImport.intro.title')}
        hint={t('studentImport.intro.hint')}
      >
        <Button
          variant="filled"
          icon="folder-open-outline"
          label={t('studentImport.chooseFile')}
          onPress={chooseFile}
        />
        <Text variant="caption" tone="textSecondary" align="center">
          {t('studentImport.intro.limits')}
        </Text>
      </EmptyState>
    </Screen>
  );
}
