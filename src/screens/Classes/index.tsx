import type { ReactNode } from 'react';

import { Screen } from '../../components/ui';

export function ClassesScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
