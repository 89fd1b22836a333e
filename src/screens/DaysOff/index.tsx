import type { ReactNode } from 'react';

import { Screen } from '../../components/ui';

export function DaysOffScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
