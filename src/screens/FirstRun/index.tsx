import type { ReactNode } from 'react';

import { Screen } from '../../components/ui';

export function FirstRunScreen(): ReactNode {
  return <Screen isHeaderHidden>{null}</Screen>;
}
