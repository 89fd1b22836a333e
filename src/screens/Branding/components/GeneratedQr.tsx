import type { ReactNode } from 'react';

import { QrCode } from '../../../components/QrCode';
import { Button, Inline, Stack, Text } from '../../../components/ui';
import type { BankAccount } from '../../../core/paymentQr';
import { removeBankAccount } from '../../../db/profile/branding';
import { formatBankAccount } from '../../../documents/paymentDetails';
import { useCommand } from '../../../hooks/useCommand';
import { useDialogs } from '../../../hooks/useDialogs';
import { useLocalization } from '../../../hooks/useLocalization';
import { useToast } from '../../../hooks/useToast';

const PREVIEW_SIZE = 112;

export function GeneratedQr({ account, onEdit }: { account: BankAccount; onEdit: () => void }): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { confirm } = useDialogs();
  const runCommand = useCommand();
  const showToast = useToast();
  const [holderName, ...accountLines] = formatBankAccount(localization, account);

  async function removeAccount(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('settings.account.removeTitle'),
      message: t('settings.account.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runCommand((context) => removeBankAccount(context, account.scheme), {
      onSuccess: () => showToast({ message: t('common.saved') }),
    });
  }

  return (
    <>
      <Inline gap="md">
        <QrCode paymentQr={{ source: 'generated', account }} maxSize={PREVIEW_SIZE} />
        <Stack gap="xs" fill>
          <Text variant="bodyStrong">{holderName}</Text>
          <Text variant="caption" tone="textSecondary">
            {accountLines.join('\n')}
          </Text>
        </Stack>
      </Inline>
      <Text variant="caption" tone="textSecondary">
        {t(`settings.qr.schemeHints.${account.scheme}`)}
      </Text>
      <Stack gap="xs">
        <Button icon="create-outline" label={t('settings.account.edit')} onPress={onEdit} />
        <Button variant="text" tone="danger" label={t('settings.account.remove')} onPress={removeAccount} />
      </Stack>
    </>
  );
}
