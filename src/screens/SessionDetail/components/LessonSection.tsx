import { type ReactNode, useState } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FieldError, Inline, RowGroup, Section, Stack, Text, useField } from '../../../components/ui';
import { UncontrolledInput } from '../../../components/ui/Input';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme';
import { useLocalization } from '../../../hooks/useLocalization';
import type { AttendanceValues } from '../useAttendanceForm';

const LESSON_FIELDS = ['topic', 'homework', 'note'] as const;

interface LessonFieldProps {
  control: Control<AttendanceValues>;
  field: (typeof LESSON_FIELDS)[number];
}

/** A borderless text field, so that the card reads as a page of notes. Its label shows the focus. */
function LessonField({ control, field }: LessonFieldProps): ReactNode {
  const { t } = useLocalization();
  const { value, error, setValue, markTouched, registerInput } = useField<string, AttendanceValues>({
    control,
    name: `lesson.${field}`,
  });
  const [isFocused, setIsFocused] = useState(false);
  const label = t(`sessions.${field}`);

  function handleBlur(): void {
    setIsFocused(false);
    markTouched();
  }

  return (
    <Stack gap="none" style={styles.field}>
      <Text variant={isFocused ? 'captionStrong' : 'caption'} tone={isFocused ? 'primary' : 'textSecondary'}>
        {label}
      </Text>
      <Inline>
        <UncontrolledInput
          ref={registerInput}
          aria-label={label}
          placeholder={t(`sessions.${field}Placeholder`)}
          multiline={field !== 'topic'}
          value={value ?? ''}
          onChangeText={setValue}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={styles.input}
        />
      </Inline>
      {error ? <FieldError message={error} style={styles.error} /> : null}
    </Stack>
  );
}

export function LessonSection({ control }: Pick<LessonFieldProps, 'control'>): ReactNode {
  const { t } = useLocalization();
  return (
    <Section title={t('sessions.lesson')}>
      <RowGroup>
        {LESSON_FIELDS.map((field) => (
          <LessonField key={field} control={control} field={field} />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: SPACING.md },
  // The touch target overlaps the label, so that the text sits directly below it.
  input: { minHeight: MIN_TOUCH_SIZE, marginTop: -SPACING.sm, paddingVertical: SPACING.md },
  error: { paddingBottom: SPACING.md },
});
