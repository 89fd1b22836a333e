import type { ReactNode } from 'react';

import { Screen } from '../../components/ui';

export function TeachersScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
