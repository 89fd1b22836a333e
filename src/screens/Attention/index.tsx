import type { ReactNode } from 'react';

import { Screen } from '../../components/ui';

export function AttentionScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
