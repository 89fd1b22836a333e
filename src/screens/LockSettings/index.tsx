import type { ReactNode } from 'react';

import { Screen } from '../../components/ui';

export function LockSettingsScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
