import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { useLocalization } from '../../../hooks/useLocalization';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldBox, FieldFrame } from './FieldFrame';

interface PickerFieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Empty if nothing is chosen. */
  text: string;
  placeholder?: string;
  icon: IconName;
  onPress: () => unknown;
  onClear?: () => void;
}

/** A field that opens a picker. */
export function PickerField({
  label,
  hint,
  error,
  text,
  placeholder,
  icon,
  onPress,
  onClear,
}: PickerFieldProps): ReactNode {
  const { t } = useLocalization();
  const displayedText = text || (placeholder ?? t('common.select'));
  const canClear = onClear !== undefined && text !== '';
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <FieldBox hasError={error !== undefined}>
        <Touchable
          aria-label={`${label}: ${displayedText}`}
          onPress={() => void onPress()}
          style={styles.button}
        >
          <Text tone={text ? 'text' : 'textSecondary'} numberOfLines={3} style={styles.text}>
            {displayedText}
          </Text>
          {!canClear && <Icon name={icon} size={18} tone="textSecondary" />}
        </Touchable>
        {canClear && (
          <View style={styles.clear}>
            <IconButton icon="close" label={t('common.clearField', { label })} onPress={onClear} />
          </View>
        )}
      </FieldBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1, fontSize: 16 },
  clear: { marginLeft: -SPACING.sm, marginRight: -SPACING.md },
});
