import type { ReactNode } from 'react';

import { IconButton, Text, Touchable } from '../../../components/ui';
import { MAX_DISPLAY_FONT_SCALE, RADIUS, SPACING } from '../../../constants/theme';
import { useLocalization } from '../../../hooks/useLocalization';
import { createStyleHook } from '../../../hooks/useTheme';

interface HeaderActionsProps {
  isAgenda: boolean;
  onToday: () => void;
  onToggleView: () => void;
}

export function HeaderActions({ isAgenda, onToday, onToggleView }: HeaderActionsProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  return (
    <>
      <Touchable aria-label={t('common.today')} onPress={onToday} style={styles.today}>
        <Text variant="bodyStrong" tone="primary" maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
          {t('common.today')}
        </Text>
      </Touchable>
      <IconButton
        variant="tile"
        icon={isAgenda ? 'calendar-outline' : 'list'}
        label={isAgenda ? t('calendar.showGrid') : t('calendar.showAgenda')}
        onPress={onToggleView}
      />
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  today: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
}));
