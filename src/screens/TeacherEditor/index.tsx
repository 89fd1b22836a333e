import type { ReactNode } from 'react';

import { Screen } from '../../components/ui';

export function TeacherEditorScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
