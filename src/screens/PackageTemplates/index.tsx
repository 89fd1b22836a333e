import type { ReactNode } from 'react';

import { Screen } from '../../components/ui';

export function PackageTemplatesScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
