import type { ReactNode } from 'react';

import { Screen } from '../../components/ui';

export function AbsencesScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
