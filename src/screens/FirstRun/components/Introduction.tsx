import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import appIcon from '../../../../assets/icon.png';
import { Stack, Text } from '../../../components/ui';
import { RADIUS, SPACING } from '../../../constants/theme';

export function Introduction({ title, hint }: { title: string; hint: string }): ReactNode {
  return (
    <Stack gap="sm" align="flex-start" style={styles.introduction}>
      <Image aria-hidden source={appIcon} style={styles.icon} />
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text tone="textSecondary">{hint}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
  icon: { width: 64, height: 64, marginBottom: SPACING.sm, borderRadius: RADIUS.card },
});
