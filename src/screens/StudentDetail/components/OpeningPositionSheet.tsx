import type { ReactNode } from 'react';

import { CoverageField } from '../../../components/CoverageField';
import { AmountField, ChoiceField, FormSheet, IntegerField, Text } from '../../../components/ui';
import type { StudentDetail } from '../../../db/students/getStudentDetail';
import {
  OPENING_BALANCE_KINDS,
  openingPositionSchema,
  saveOpeningPosition,
} from '../../../db/students/openingPosition';
import { useCommandForm } from '../../../hooks/useCommandForm';
import { useLocalization } from '../../../hooks/useLocalization';
import { useToast } from '../../../hooks/useToast';

export function OpeningPositionSheet({
  student,
  onClose,
}: {
  student: StudentDetail;
  onClose: () => void;
}): ReactNode {
  const { t, formatter } = useLocalization();
  const showToast = useToast();
  const form = useCommandForm({
    schema: openingPositionSchema,
    defaultValues: { ...student.openingPosition, coversChargedLessons: true },
    save: saveOpeningPosition,
    onSaved() {
      onClose();
      showToast({ message: t('common.saved') });
    },
  });
  const { control } = form;

  return (
    <FormSheet form={form} title={t('students.opening.title')} onClose={onClose}>
      <Text tone="textSecondary">{t('students.opening.hint')}</Text>

      <IntegerField
        control={control}
        name="sessionCount"
        label={t('students.opening.sessionCount')}
        placeholder={formatter.formatNumber(0)}
      />

      {student.hasDraftCharges && <CoverageField control={control} name="coversChargedLessons" />}

      <ChoiceField
        control={control}
        name="balanceKind"
        label={t('students.opening.balanceKind')}
        options={OPENING_BALANCE_KINDS.map((value) => ({
          value,
          label: t(`students.opening.kinds.${value}`),
        }))}
      />
      <AmountField control={control} name="amount" label={t('common.fields.amount')} />
    </FormSheet>
  );
}
