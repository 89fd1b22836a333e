import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { createFormatter } from '../core/formatter';
import { LocalizationContext } from '../hooks/useLocalization';
import { useRuntime } from '../hooks/useRuntime';
import { createI18n } from '../i18n';

// The ISO 4217 code for no currency. No amount is shown before the first run has chosen one.
const NO_CURRENCY = 'XXX';

export function LocalizationProvider({ children }: { children: ReactNode }): ReactNode {
  const { settingsStore, notebookStore } = useRuntime();
  const { language, deviceLocale } = useStore(settingsStore);
  const currency = useStore(notebookStore, ({ profile }) => profile?.currency ?? NO_CURRENCY);
  const [i18n] = useState(() => createI18n(language));
  const { t } = useTranslation('translation', { i18n, lng: language });
  const localization = useMemo(
    () => ({ t, formatter: createFormatter(language, deviceLocale, currency) }),
    [t, language, deviceLocale, currency],
  );
  return <LocalizationContext value={localization}>{children}</LocalizationContext>;
}
