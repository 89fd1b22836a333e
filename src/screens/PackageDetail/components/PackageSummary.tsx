import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { InvoiceStatusChip } from '../../../components/InvoiceStatusChip';
import { PackageProgress } from '../../../components/PackageProgress';
import { Button, ButtonRow, Card, IconTile, Row, RowGroup } from '../../../components/ui';
import type { PackageDetail } from '../../../db/packages/getPackageDetail';
import { useLocalization } from '../../../hooks/useLocalization';
import { formatCoveredClasses, formatPackageUsage } from '../../../i18n/packagePhrases';
import { joinDetails } from '../../../i18n/phrases';
import { ExpirySheet } from './ExpirySheet';

export function PackageSummary({ studentPackage }: { studentPackage: PackageDetail }): ReactNode {
  const navigation = useNavigation();
  const localization = useLocalization();
  const [isExpiryOpen, setIsExpiryOpen] = useState(false);
  const { t, formatter } = localization;
  const { studentId, templateId, expiryDate, purchaseDate, price, invoice, classIds, classes } =
    studentPackage;
  return (
    <>
      <Card isHero>
        <PackageProgress
          title={formatPackageUsage(localization, studentPackage)}
          studentPackage={studentPackage}
        />
        <ButtonRow>
          <Button
            variant="filled"
            label={t('packages.detail.renew')}
            onPress={() =>
              navigation.navigate('SellPackage', { studentId, templateId: templateId ?? undefined })
            }
          />
          <Button
            label={expiryDate === null ? t('packages.detail.changeExpiry') : t('packages.detail.extend')}
            onPress={() => setIsExpiryOpen(true)}
          />
        </ButtonRow>
      </Card>
      <RowGroup>
        {invoice && (
          <Row
            title={joinDetails(invoice.number, formatter.formatAmount(price))}
            subtitle={t('packages.detail.purchase', { date: formatter.formatDate(purchaseDate) })}
            leading={<IconTile icon="document-text-outline" />}
            trailing={<InvoiceStatusChip invoice={invoice} />}
            onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
          />
        )}
        <Row
          title={formatCoveredClasses(localization, classIds, classes)}
          leading={<IconTile icon="book-outline" tone="secondary" />}
        />
      </RowGroup>
      {isExpiryOpen && <ExpirySheet studentPackage={studentPackage} onClose={() => setIsExpiryOpen(false)} />}
    </>
  );
}
