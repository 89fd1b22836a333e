import type { ReactNode } from 'react';

import { RADIUS, SPACING } from '../../constants/theme';
import { useLocalization } from '../../hooks/useLocalization';
import { createStyleHook } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { UncontrolledInput } from './Input';
import { Inline } from './Stack';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  return (
    <Inline style={styles.field}>
      <Icon name="search" tone="textSecondary" />
      <UncontrolledInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        returnKeyType="search"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearField', { label: t('common.search') })}
          onPress={() => onChange('')}
        />
      )}
    </Inline>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: {
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
