import type { ReactNode } from 'react';

import { Screen } from '../../components/ui';

export function MakeupEditorScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
