import { createContext, useContext } from 'react';

import type { Localization } from '../i18n';

export const LocalizationContext = createContext<Localization | null>(null);

export function useLocalization(): Localization {
  const localization = useContext(LocalizationContext);
  if (localization === null) throw new Error('useLocalization was called outside LocalizationProvider');
  return localization;
}
