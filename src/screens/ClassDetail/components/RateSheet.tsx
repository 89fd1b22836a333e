import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { AmountField, ChoiceField, FormSheet, SelectField } from '../../../components/ui';
import { getMonthPart } from '../../../core/dates';
import { getRateMode, listRateStartMonths, RATE_MODES, requiresAmount } from '../../../core/studentRates';
import type { ClassMember } from '../../../db/classes/getClassDetail';
import { saveStudentRate, studentRateSchema } from '../../../db/classes/saveStudentRate';
import type { Class } from '../../../db/schema';
import { useCommandForm } from '../../../hooks/useCommandForm';
import { useLocalization } from '../../../hooks/useLocalization';
import { useToday } from '../../../hooks/useNow';
import { useToast } from '../../../hooks/useToast';
import { capitalizeText } from '../../../i18n/phrases';

interface RateSheetProps {
  classRecord: Class;
  member: ClassMember;
  onClose: () => void;
}

export function RateSheet({ classRecord, member, onClose }: RateSheetProps): ReactNode {
  const { t, formatter } = useLocalization();
  const today = useToday();
  const showToast = useToast();
  const rate = member.nextRate ?? member.currentRate;
  const form = useCommandForm({
    schema: studentRateSchema,
    defaultValues: {
      classId: classRecord.id,
      studentId: member.studentId,
      mode: getRateMode(rate),
      amount: rate?.monthlyFee ?? (rate?.sessionPrice || null),
      startMonth: getMonthPart(member.nextRate?.startDate ?? today),
    },
    save: saveStudentRate,
    onSaved() {
      showToast({ message: t('common.saved') });
      onClose();
    },
  });
  const { control, resetField } = form;
  const mode = useWatch({ control, name: 'mode' });

  // Unreadable text in the amount field would otherwise block saving while the field is hidden.
  useEffect(() => {
    if (!requiresAmount(mode)) resetField('amount');
  }, [mode, resetField]);

  return (
    <FormSheet form={form} title={member.name} onClose={onClose}>
      <ChoiceField
        control={control}
        name="mode"
        label={t('classes.rate.mode')}
        hint={t(`classes.rate.hints.${mode}`, {
          amount: formatter.formatShortAmount(classRecord.pricePerSession),
        })}
        options={RATE_MODES.map((value) => ({ value, label: t(`classes.rate.modes.${value}`) }))}
      />
      {requiresAmount(mode) && (
        <AmountField
          control={control}
          name="amount"
          label={mode === 'monthly_fee' ? t('classes.rate.fee') : t('classes.editor.price')}
        />
      )}
      <SelectField
        control={control}
        name="startMonth"
        label={t('classes.rate.startMonth')}
        hint={t('classes.rate.startHint')}
        options={listRateStartMonths(member.joinDate, today).map((value) => ({
          value,
          label: capitalizeText(formatter.formatDate(value, 'monthYear')),
        }))}
      />
    </FormSheet>
  );
}
