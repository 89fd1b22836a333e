import type { ReactNode } from 'react';

import { Screen } from '../../components/ui';

export function PackageDetailScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
