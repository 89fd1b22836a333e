import { type ReactNode, useState } from 'react';

import { TextSettingRow } from '../../../components/TextSettingRow';
import { IconTile, Row, RowGroup, Section } from '../../../components/ui';
import { formatInvoiceNumber } from '../../../core/invoices';
import { useLocalization } from '../../../hooks/useLocalization';
import { useProfile } from '../../../hooks/useNotebook';
import { type IntegerSettingName, IntegerSettingSheet } from './IntegerSettingSheet';

export function InvoiceSection(): ReactNode {
  const { t } = useLocalization();
  const { paymentTermDays, nextInvoiceNumber } = useProfile();
  const [editedName, setEditedName] = useState<IntegerSettingName | null>(null);
  const paymentTerm =
    paymentTermDays === 0
      ? t('settings.paymentTerm.sameDay')
      : t('settings.paymentTerm.dayCount', { count: paymentTermDays });

  return (
    <Section title={t('settings.sections.invoices')}>
      <RowGroup>
        <Row
          title={t('settings.paymentTerm.title')}
          subtitle={paymentTerm}
          leading={<IconTile icon="hourglass-outline" tone="success" />}
          onPress={() => setEditedName('paymentTerm')}
        />
        <Row
          title={t('settings.invoiceNumber.title')}
          subtitle={formatInvoiceNumber(nextInvoiceNumber)}
          leading={<IconTile icon="receipt-outline" tone="success" />}
          onPress={() => setEditedName('invoiceNumber')}
        />
        <TextSettingRow name="billingPolicy" icon="document-text-outline" tone="success" />
        <TextSettingRow name="diaryPolicy" icon="calendar-outline" tone="success" />
      </RowGroup>
      {editedName && <IntegerSettingSheet name={editedName} onClose={() => setEditedName(null)} />}
    </Section>
  );
}
