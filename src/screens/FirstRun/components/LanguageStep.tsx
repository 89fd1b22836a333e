import type { ReactNode } from 'react';

import { RestoreButton } from '../../../components/RestoreButton';
import { Button, OptionRow, RowGroup, Screen, Section } from '../../../components/ui';
import { LANGUAGE_NAMES, LANGUAGES } from '../../../core/locale';
import { useCommand } from '../../../hooks/useCommand';
import { useLocalization } from '../../../hooks/useLocalization';
import { useRuntime } from '../../../hooks/useRuntime';
import { runDeviceOperation } from '../../../workflows/context';
import { Introduction } from './Introduction';

export function LanguageStep({ onContinue }: { onContinue: () => void }): ReactNode {
  const { t, formatter } = useLocalization();
  const { setLanguage } = useRuntime().settingsStore.getState();
  const runCommand = useCommand();
  const footer = (
    <>
      <Button variant="filled" label={t('common.continue')} onPress={onContinue} />
      <RestoreButton />
    </>
  );

  return (
    <Screen isHeaderHidden footer={footer}>
      <Introduction title={t('firstRun.welcome')} hint={t('firstRun.tagline')} />
      <Section title={t('firstRun.language')}>
        <RowGroup>
          {LANGUAGES.map((language) => (
            <OptionRow
              key={language}
              role="radio"
              isSelected={language === formatter.language}
              title={LANGUAGE_NAMES[language]}
              onPress={() =>
                runCommand(() => runDeviceOperation('storageFailed', () => setLanguage(language)))
              }
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
