import type { ReactNode } from 'react';

import { RowGroup } from './Card';
import type { IconName } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { IconTile } from './Tiles';

export interface Action {
  label: string;
  detail?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => unknown;
}

interface ActionSheetProps {
  title: string;
  message?: string;
  actions: Action[];
  onClose: (action: Action | null) => void;
}

export function ActionSheet({ title, message, actions, onClose }: ActionSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={() => onClose(null)}>
      {message ? <Text tone="textSecondary">{message}</Text> : null}
      <RowGroup>
        {actions.map((action, index) => (
          <Row
            key={index}
            title={action.label}
            titleTone={action.isDestructive ? 'danger' : 'text'}
            subtitle={action.detail}
            leading={<IconTile icon={action.icon} tone={action.isDestructive ? 'danger' : 'primary'} />}
            trailing={null}
            onPress={() => onClose(action)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
