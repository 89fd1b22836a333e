import type { ReactNode } from 'react';

import { Screen } from '../../components/ui';

export function SessionEditorScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
