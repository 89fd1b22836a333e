import type { ReactNode } from 'react';

import { MARK_STYLES } from '../../../components/MarkChip';
import { Icon, Inline, Text, Touchable } from '../../../components/ui';
import { RADIUS, SPACING } from '../../../constants/theme';
import { type Mark, MARKS } from '../../../core/attendance';
import { useLocalization } from '../../../hooks/useLocalization';
import { createStyleHook, useTheme } from '../../../hooks/useTheme';

interface MarkPickerProps {
  studentName: string;
  value: Mark | null;
  /** Receives null when the selected mark is tapped again. */
  onChange: (mark: Mark | null) => void;
}

export function MarkPicker({ studentName, value, onChange }: MarkPickerProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useLocalization();
  return (
    <Inline wrap align="stretch" role="radiogroup" aria-label={studentName} style={styles.group}>
      {MARKS.map((mark) => {
        const { icon, tone } = MARK_STYLES[mark];
        const isSelected = mark === value;
        const contentTone = isSelected ? 'onPrimary' : 'textSecondary';
        const label = t(`common.marks.${mark}`);
        return (
          <Touchable
            key={mark}
            role="radio"
            aria-label={t('sessions.studentAction', { action: label, name: studentName })}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? null : mark)}
            style={[styles.option, isSelected && { backgroundColor: colors[tone] }]}
          >
            <Icon name={icon} size={16} tone={contentTone} />
            <Text variant="chip" tone={contentTone} align="center">
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Inline>
  );
}

const useStyles = createStyleHook((colors) => ({
  group: { gap: 6 },
  // Options share the row equally, and wrap when large text makes their labels too wide.
  option: {
    flexGrow: 1,
    minWidth: '23%',
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
}));
