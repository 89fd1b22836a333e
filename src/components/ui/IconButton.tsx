import type { ReactNode } from 'react';

import { getTint, RADIUS } from '../../constants/theme';
import { createStyleHook } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  variant?: 'plain' | 'tile';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const isTile = variant === 'tile';
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => void onPress()}
      style={[styles.button, isTile && styles.tile]}
    >
      <Icon name={icon} size={isTile ? 22 : 24} tone={isTile ? 'primary' : 'textSecondary'} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  tile: { borderRadius: RADIUS.control, backgroundColor: getTint(colors.primary) },
}));
