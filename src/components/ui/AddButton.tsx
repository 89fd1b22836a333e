import { useFocusEffect } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { DASHED_OUTLINE, SPACING } from '../../constants/theme';
import { useRuntime } from '../../hooks/useRuntime';
import { createStyleHook } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const ADD_BUTTON_SIZE = 56;

export interface AddAction {
  label: string;
  onPress: () => void;
}

export function AddButton({ label, onPress, bottom }: AddAction & { bottom: number }): ReactNode {
  const styles = useStyles();
  useFocusEffect(useRuntime().overlayStore.getState().registerAddButton);
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, { bottom }]}>
      <Icon name="add" size={28} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    ...DASHED_OUTLINE,
    position: 'absolute',
    right: SPACING.gutter,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: ADD_BUTTON_SIZE / 2,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
