import type { ReactNode } from 'react';

import { Screen } from '../../components/ui';

export function ClassDetailScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
