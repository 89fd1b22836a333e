import type { ReactNode } from 'react';

import { Screen } from '../../components/ui';

export function BackupsScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
