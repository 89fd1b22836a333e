import { type ReactNode, useEffect, useState } from 'react';

import { listCurrencyOptions } from '../../components/currencyOptions';
import { Button, ButtonRow, Card, Screen, SelectField, TextField } from '../../components/ui';
import { isCurrencyCode } from '../../core/currencies';
import { createProfile, newProfileSchema } from '../../db/profile/profile';
import { useCommandForm } from '../../hooks/useCommandForm';
import { useLocalization } from '../../hooks/useLocalization';
import { useRuntime } from '../../hooks/useRuntime';
import { Introduction } from './components/Introduction';
import { LanguageStep } from './components/LanguageStep';

export function FirstRunScreen(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { device, settingsStore } = useRuntime();
  const { currencyCode } = settingsStore.getState().deviceLocale;
  const [step, setStep] = useState<'language' | 'business'>('language');
  const form = useCommandForm({
    schema: newProfileSchema,
    defaultValues: {
      businessName: '',
      currency: currencyCode !== null && isCurrencyCode(currencyCode) ? currencyCode : '',
    },
    save: (context, values) =>
      createProfile(context, {
        ...values,
        billingPolicy: t('firstRun.defaultBillingPolicy'),
        diaryPolicy: t('firstRun.defaultDiaryPolicy'),
      }),
    // The navigator replaces this screen once a profile exists.
    onSaved: () => undefined,
  });
  useEffect(
    () => (step === 'business' ? device.backButton.intercept(() => setStep('language')) : undefined),
    [device, step],
  );

  if (step === 'language') return <LanguageStep onContinue={() => setStep('business')} />;
  const footer = (
    <ButtonRow>
      <Button label={t('common.back')} onPress={() => setStep('language')} />
      <Button variant="filled" label={t('firstRun.start')} onPress={form.submit} />
    </ButtonRow>
  );
  return (
    <Screen isHeaderHidden footer={footer}>
      <Introduction title={t('firstRun.businessTitle')} hint={t('firstRun.businessHint')} />
      <Card>
        <TextField
          control={form.control}
          name="businessName"
          label={t('firstRun.businessName')}
          hint={t('firstRun.businessNameHint')}
          keyboard="name"
          isLast
        />
        <SelectField
          control={form.control}
          name="currency"
          label={t('firstRun.currency')}
          options={listCurrencyOptions(localization)}
        />
      </Card>
    </Screen>
  );
}
