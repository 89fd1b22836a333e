import type { ReactNode } from 'react';

import { Screen } from '../../components/ui';

export function FamilyDetailScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
