import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DASHED_OUTLINE, getTint, RADIUS, SPACING, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** A dashed chip waits for the user; a tinted chip is a settled status. */
  isPending?: boolean;
}

export function Chip({ label, tone = 'textSecondary', icon, isPending }: ChipProps): ReactNode {
  const color = useTheme().colors[tone];
  return (
    <View
      style={[
        styles.chip,
        isPending ? [styles.pending, { borderColor: color }] : { backgroundColor: getTint(color) },
      ]}
    >
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="chip" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.card,
  },
  pending: { ...DASHED_OUTLINE, paddingHorizontal: 9, paddingVertical: 4 },
});
