import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { RowGroup, Section } from '../../../components/ui';
import { THEME_PREFERENCES } from '../../../constants/theme';
import { LANGUAGE_NAMES, LANGUAGES } from '../../../core/locale';
import { useLocalization } from '../../../hooks/useLocalization';
import { useRuntime } from '../../../hooks/useRuntime';
import { PreferenceRow } from './PreferenceRow';

export function PreferenceSection(): ReactNode {
  const { t } = useLocalization();
  const { language, themePreference, setLanguage, setThemePreference } = useStore(useRuntime().settingsStore);
  return (
    <Section title={t('settings.sections.app')}>
      <RowGroup>
        <PreferenceRow
          title={t('settings.language')}
          icon="language-outline"
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={language}
          onSave={setLanguage}
        />
        <PreferenceRow
          title={t('settings.theme.title')}
          icon="contrast-outline"
          options={THEME_PREFERENCES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
          value={themePreference}
          onSave={setThemePreference}
        />
      </RowGroup>
    </Section>
  );
}
