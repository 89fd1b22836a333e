import type { ReactNode } from 'react';

import { Screen } from '../../components/ui';

export function ClassEditorScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
