import type { ReactNode } from 'react';

import { ErrorScreen } from '../../components/ui';
import { getSaleDefaults } from '../../db/packages/getSaleDefaults';
import { useLocalization } from '../../hooks/useLocalization';
import { useQuery } from '../../hooks/useQuery';
import { useToast } from '../../hooks/useToast';
import type { RouteProps } from '../../navigation/params';
import { SaleForm } from './components/SaleForm';

export function SellPackageScreen({ navigation, route }: RouteProps<'SellPackage'>): ReactNode {
  const { t } = useLocalization();
  const showToast = useToast();
  const query = useQuery(getSaleDefaults, route.params.studentId ?? null, route.params.templateId ?? null);
  if (query.status === 'error') return <ErrorScreen title={t('packages.sell')} query={query} />;

  function handleSaved(invoiceId: string): void {
    showToast({ message: t('packages.sale.saved') });
    navigation.replace('InvoiceDetail', { invoiceId });
  }

  return <SaleForm defaults={query.data} onSaved={handleSaved} />;
}
