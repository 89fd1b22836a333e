import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

interface OptionRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'leading' | 'onPress'> {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
}

export function OptionRow({ isSelected, ...rowProps }: OptionRowProps): ReactNode {
  const icon = (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      tone={isSelected ? 'primary' : 'textSecondary'}
    />
  );
  return <Row {...rowProps} aria-checked={isSelected} trailing={icon} />;
}
