import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getTint, RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Inline, Stack } from './Stack';
import { Text } from './Text';

interface BannerProps {
  title?: string;
  message: string;
  tone?: 'primary' | 'secondary' | 'success' | 'warning' | 'danger';
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
}

export function Banner({
  title,
  message,
  tone = 'primary',
  icon = 'information-circle-outline',
  action,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Inline
      gap="md"
      align="flex-start"
      style={[styles.banner, action && styles.withAction, { backgroundColor: getTint(colors[tone]) }]}
    >
      <Icon name={icon} tone={tone} />
      <Stack gap="none" align="flex-start" fill>
        {title ? <Text variant="bodyStrong">{title}</Text> : null}
        <Text>{message}</Text>
        {action && <Button variant="text" isLeftAligned {...action} />}
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, borderRadius: RADIUS.card },
  withAction: { paddingBottom: 0 },
});
