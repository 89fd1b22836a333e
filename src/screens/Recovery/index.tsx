import type { ReactNode } from 'react';

import { Screen } from '../../components/ui';

export function RecoveryScreen(): ReactNode {
  return <Screen isHeaderHidden>{null}</Screen>;
}
