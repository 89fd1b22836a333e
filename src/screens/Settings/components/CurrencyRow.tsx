import { type ReactNode, useState } from 'react';

import { listCurrencyOptions } from '../../../components/currencyOptions';
import { IconTile, OptionSheet, Row } from '../../../components/ui';
import { getDecimalCount } from '../../../core/currencies';
import { createFormatter } from '../../../core/formatter';
import { fromUnits } from '../../../core/money';
import { changeCurrency } from '../../../db/profile/settings';
import { useCommand } from '../../../hooks/useCommand';
import { useDialogs } from '../../../hooks/useDialogs';
import { useLocalization } from '../../../hooks/useLocalization';
import { useRuntime } from '../../../hooks/useRuntime';
import { useToast } from '../../../hooks/useToast';
import { joinDetails } from '../../../i18n/phrases';

const FRACTIONAL_EXAMPLE_AMOUNT = fromUnits(100.5);
const WHOLE_EXAMPLE_AMOUNT = fromUnits(50_000);

export function CurrencyRow(): ReactNode {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const { settingsStore } = useRuntime();
  const { confirm } = useDialogs();
  const runCommand = useCommand();
  const showToast = useToast();
  const [isPicking, setIsPicking] = useState(false);
  const options = listCurrencyOptions(localization);
  const currencyName = options.find(({ value }) => value === formatter.currency)?.label;

  function confirmChange(currency: string): Promise<boolean> {
    const amount = getDecimalCount(formatter.currency) > 0 ? FRACTIONAL_EXAMPLE_AMOUNT : WHOLE_EXAMPLE_AMOUNT;
    const nextFormatter = createFormatter(
      formatter.language,
      settingsStore.getState().deviceLocale,
      currency,
    );
    return confirm({
      title: t('settings.currency.confirmTitle', { currency }),
      message: t('settings.currency.confirmMessage', {
        before: formatter.formatAmount(amount),
        after: nextFormatter.formatAmount(amount),
      }),
      confirmLabel: t('settings.currency.confirm'),
    });
  }

  async function selectCurrency(currency: string): Promise<void> {
    setIsPicking(false);
    if (currency === formatter.currency || !(await confirmChange(currency))) return;
    await runCommand((context) => changeCurrency(context, currency), {
      onSuccess: () => showToast({ message: t('common.saved') }),
    });
  }

  return (
    <>
      <Row
        title={t('settings.currency.title')}
        subtitle={joinDetails(currencyName, formatter.currency)}
        leading={<IconTile icon="cash-outline" />}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <OptionSheet
          title={t('firstRun.currency')}
          options={options}
          selectedValues={[formatter.currency]}
          onSelect={(currency) => void selectCurrency(currency)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
