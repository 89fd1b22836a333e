import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldFrame, Icon, Inline, Touchable, useField } from '../../../components/ui';
import { CLASS_COLORS } from '../../../constants/theme';
import type { ClassInput } from '../../../db/classes/saveClass';
import { useLocalization } from '../../../hooks/useLocalization';
import { useTheme } from '../../../hooks/useTheme';

const SWATCH_SIZE = 32;

export function ColorField({ control }: { control: Control<ClassInput> }): ReactNode {
  const { t } = useLocalization();
  const { colorScheme } = useTheme();
  const { value, setValue } = useField<string, ClassInput>({ control, name: 'color' });
  const label = t('classes.editor.color');
  return (
    <FieldFrame label={label}>
      <Inline wrap gap="none" role="radiogroup" aria-label={label}>
        {CLASS_COLORS.map((color) => (
          <Touchable
            key={color.name}
            role="radio"
            aria-label={t(`classes.colors.${color.name}`)}
            aria-checked={color.light === value}
            onPress={() => setValue(color.light)}
            style={styles.target}
          >
            <View style={[styles.swatch, { backgroundColor: color[colorScheme] }]}>
              {color.light === value && <Icon name="checkmark" tone="onPrimary" />}
            </View>
          </Touchable>
        ))}
      </Inline>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  target: { width: '20%', alignItems: 'center', justifyContent: 'center' },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: SWATCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
