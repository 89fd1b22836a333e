import type { ReactNode } from 'react';

import { MARK_STYLES } from '../../../components/MarkChip';
import { Icon, Inline, Text, Touchable } from '../../../components/ui';
import { LARGE_FONT_SCALE, RADIUS, SPACING } from '../../../constants/theme';
import { type Mark, MARKS } from '../../../core/attendance';
import { splitIntoBatches } from '../../../core/collections';
import { useFontScale } from '../../../hooks/useFontScale';
import { useLocalization } from '../../../hooks/useLocalization';
import { createStyleHook, useTheme } from '../../../hooks/useTheme';

interface MarkPickerProps {
  studentName: string;
  value: Mark | null;
  /** Receives null when the selected mark is tapped again. */
  onChange: (mark: Mark | null) => void;
}

// The marks are laid out in pairs, so that labels too wide for one row wrap into two even rows.
const MARK_PAIRS = splitIntoBatches(MARKS, 2);

function MarkOption({ mark, studentName, value, onChange }: MarkPickerProps & { mark: Mark }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useLocalization();
  const { icon, tone } = MARK_STYLES[mark];
  const isLargeText = useFontScale() >= LARGE_FONT_SCALE;
  const isSelected = mark === value;
  const contentTone = isSelected ? 'onPrimary' : 'textSecondary';
  const label = t(`common.marks.${mark}`);
  return (
    <Touchable
      role="radio"
      aria-label={t('sessions.studentAction', { action: label, name: studentName })}
      aria-checked={isSelected}
      onPress={() => onChange(isSelected ? null : mark)}
      style={[
        styles.option,
        isLargeText && styles.evenOption,
        isSelected && { backgroundColor: colors[tone] },
      ]}
    >
      <Icon name={icon} size={16} tone={contentTone} />
      <Text variant="chip" tone={contentTone} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function MarkPicker(props: MarkPickerProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useFontScale() >= LARGE_FONT_SCALE;
  return (
    <Inline wrap align="stretch" role="radiogroup" aria-label={props.studentName} style={styles.group}>
      {MARK_PAIRS.map((marks) => (
        <Inline key={marks.join()} align="stretch" style={[styles.pair, isLargeText && styles.fullPair]}>
          {marks.map((mark) => (
            <MarkOption key={mark} mark={mark} {...props} />
          ))}
        </Inline>
      ))}
    </Inline>
  );
}

const OPTION_GAP = 6;

const useStyles = createStyleHook((colors) => ({
  group: { gap: OPTION_GAP },
  pair: { flexGrow: 1, gap: OPTION_GAP, minWidth: '48%', maxWidth: '100%' },
  fullPair: { width: '100%' },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 56,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
  evenOption: { width: '48%' },
}));
