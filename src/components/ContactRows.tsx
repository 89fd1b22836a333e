import type { ReactNode } from 'react';

import { getMailUrl, getPhoneUrl } from '../core/contactUrls';
import { useCommand } from '../hooks/useCommand';
import { useLocalization } from '../hooks/useLocalization';
import { runDeviceOperation } from '../workflows/context';
import { IconButton, Inline, Row, RowGroup } from './ui';

/** The phone number and email address of a person, with buttons to call, message and write. */
export function ContactRows({ phone, email }: { phone: string; email: string }): ReactNode {
  const { t } = useLocalization();
  const runCommand = useCommand();
  if (phone === '' && email === '') return null;

  const openUrl = (url: string): Promise<boolean> =>
    runCommand(({ device }) => runDeviceOperation('linkFailed', () => device.links.openUrl(url)));
  const phoneButtons = (
    <Inline>
      <IconButton
        variant="tile"
        icon="chatbubble-outline"
        label={t('common.contact.message')}
        onPress={() => openUrl(getPhoneUrl('sms', phone))}
      />
      <IconButton
        variant="tile"
        icon="call-outline"
        label={t('common.contact.call')}
        onPress={() => openUrl(getPhoneUrl('tel', phone))}
      />
    </Inline>
  );
  const emailButton = (
    <IconButton
      variant="tile"
      icon="mail-outline"
      label={t('common.contact.email')}
      onPress={() => openUrl(getMailUrl(email))}
    />
  );
  return (
    <RowGroup>
      {phone !== '' && <Row title={phone} subtitle={t('common.fields.phone')} trailing={phoneButtons} />}
      {email !== '' && <Row title={email} subtitle={t('common.fields.email')} trailing={emailButton} />}
    </RowGroup>
  );
}
