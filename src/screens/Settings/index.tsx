import type { ReactNode } from 'react';

import { Screen } from '../../components/ui';

export function SettingsScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
