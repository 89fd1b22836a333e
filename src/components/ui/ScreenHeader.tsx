import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_DISPLAY_FONT_SCALE, SPACING } from '../../constants/theme';
import { useLocalization } from '../../hooks/useLocalization';
import { Icon } from './Icon';
import { Inline, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ScreenHeaderProps {
  title?: string;
  /** Above the title on a tab, below it on a pushed screen. */
  subtitle?: string;
  /** IconButtons: `tile` on a tab, `plain` on a pushed screen. */
  actions?: ReactNode;
}

export function TabHeader({ title, subtitle, actions }: ScreenHeaderProps): ReactNode {
  return (
    <Inline style={styles.tabHeader}>
      <Stack gap="none" fill>
        {subtitle ? (
          <Text
            variant="caption"
            tone="textSecondary"
            maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
            style={styles.tabSubtitle}
          >
            {subtitle}
          </Text>
        ) : null}
        <Text role="heading" variant="title" numberOfLines={2}>
          {title}
        </Text>
      </Stack>
      {actions}
    </Inline>
  );
}

export function StackHeader({ title, subtitle, actions }: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocalization();
  return (
    <Inline gap="xs" style={styles.stackHeader}>
      <Touchable aria-label={t('common.back')} onPress={() => navigation.goBack()} style={styles.back}>
        <Icon name="chevron-back" size={26} tone="text" />
      </Touchable>
      <Stack gap="none" fill>
        {title ? (
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="caption"
            tone="textSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {actions}
    </Inline>
  );
}

const styles = StyleSheet.create({
  tabHeader: { minHeight: 76, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
  tabSubtitle: { fontSize: 14 },
  stackHeader: {
    minHeight: 60,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  back: { alignItems: 'center', justifyContent: 'center' },
});
