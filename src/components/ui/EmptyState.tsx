import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DASHED_OUTLINE, getTint, RADIUS, SPACING } from '../../constants/theme';
import { useLocalization } from '../../hooks/useLocalization';
import { createStyleHook } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint: string;
  /** Buttons. */
  children?: ReactNode;
}

/** Fills a screen that has nothing to show. */
export function EmptyState({ icon, title, hint, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="xl" justify="center" style={styles.container}>
      <View style={styles.ring}>
        <View style={styles.disc}>
          <Icon name={icon} size={48} />
        </View>
      </View>
      <Stack gap="xs">
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text tone="textSecondary" align="center">
          {hint}
        </Text>
      </Stack>
      {children ? <Stack>{children}</Stack> : null}
    </Stack>
  );
}

export function NoSearchResults(): ReactNode {
  const { t } = useLocalization();
  return (
    <EmptyState icon="search-outline" title={t('common.noResults.title')} hint={t('common.noResults.hint')} />
  );
}

/** Stands in for one empty section of a screen. */
export function EmptySection({ icon, hint, children }: Omit<EmptyStateProps, 'title'>): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="sm" align="center" style={styles.section}>
      <Icon name={icon} size={24} tone="textSecondary" />
      <Text tone="textSecondary" align="center">
        {hint}
      </Text>
      {children}
    </Stack>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { flexGrow: 1, paddingVertical: SPACING.xxl },
  ring: {
    ...DASHED_OUTLINE,
    alignSelf: 'center',
    padding: SPACING.md,
    borderRadius: 66,
    borderColor: colors.primary,
  },
  disc: {
    width: 104,
    height: 104,
    borderRadius: 52,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: getTint(colors.primary),
  },
  section: {
    ...DASHED_OUTLINE,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderColor: `${colors.textSecondary}66`,
  },
}));
