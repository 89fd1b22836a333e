import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Button } from './Button';
import { Inline, Stack } from './Stack';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => unknown };
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactNode {
  return (
    <Inline justify="space-between" style={action ? styles.headerWithAction : styles.header}>
      <Text role="heading" variant="captionStrong" tone="textSecondary" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="text" {...action} />}
    </Inline>
  );
}

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactNode {
  return (
    <Stack gap="none">
      <SectionHeader {...headerProps} />
      <Stack>{children}</Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  // The action's 44-point target supplies the spacing.
  headerWithAction: { marginTop: -SPACING.sm },
  title: { letterSpacing: 0.8, textTransform: 'uppercase' },
});
