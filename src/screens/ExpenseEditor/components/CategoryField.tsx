import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { type FieldProps, PillGroup, Stack, TextField, useField } from '../../../components/ui';
import { getCategoryKey, removeDuplicateCategories } from '../../../core/expenseCategories';
import { useLocalization } from '../../../hooks/useLocalization';

const DEFAULT_CATEGORIES = ['materials', 'rent', 'travel', 'software', 'advertising', 'utilities'] as const;
const MAX_SUGGESTION_COUNT = 8;

/** Free text, with the user's recent categories and then the default ones as suggestions. */
export function CategoryField<Values extends FieldValues>({
  recentCategories,
  ...fieldProps
}: FieldProps<Values> & { recentCategories: string[] }): ReactNode {
  const { t } = useLocalization();
  const { value, setValue } = useField<string, Values>(fieldProps);
  const suggestions = removeDuplicateCategories([
    ...recentCategories,
    ...DEFAULT_CATEGORIES.map((key) => t(`expenses.categories.${key}`)),
  ]).slice(0, MAX_SUGGESTION_COUNT);

  return (
    <Stack gap="xs">
      <TextField {...fieldProps} placeholder={t('expenses.editor.categoryPlaceholder')} />
      <PillGroup
        label={t('expenses.editor.suggestions')}
        options={suggestions.map((category) => ({ value: category, label: category }))}
        value={suggestions.find((category) => getCategoryKey(category) === getCategoryKey(value ?? ''))}
        onChange={setValue}
      />
    </Stack>
  );
}
