import { useNavigation } from '@react-navigation/native';

import { useLocalization } from '../../hooks/useLocalization';
import { useToast } from '../../hooks/useToast';
import type { RouteProps } from '../../navigation/params';

/** Returns a function that shows `message` and offers to open the invoices that replaced issued ones, if any. */
export function useReplacementToast(): (message: string, replacementInvoiceIds: string[]) => void {
  const navigation = useNavigation<RouteProps<'SessionDetail'>['navigation']>();
  const { t } = useLocalization();
  const showToast = useToast();

  return (message, [invoiceId, ...otherInvoiceIds]) => {
    if (invoiceId === undefined) return showToast({ message });
    const label = t('sessions.outcome.openReplacement', { count: otherInvoiceIds.length + 1 });
    const onPress = (): void =>
      otherInvoiceIds.length === 0
        ? navigation.navigate('InvoiceDetail', { invoiceId })
        : navigation.navigate('Tabs', { screen: 'Invoices' }, { pop: true });
    showToast({ message, action: { label, onPress } });
  };
}
