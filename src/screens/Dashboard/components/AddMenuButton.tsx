import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconButton } from '../../../components/ui';
import { useDialogs } from '../../../hooks/useDialogs';
import { useLocalization } from '../../../hooks/useLocalization';

export function AddMenuButton(): ReactNode {
  const { navigate } = useNavigation();
  const { t } = useLocalization();
  const { showActions } = useDialogs();

  function showMenu(): void {
    showActions(t('common.add'), [
      {
        label: t('dashboard.add.session'),
        icon: 'calendar-outline',
        onPress: () => navigate('SessionEditor', {}),
      },
      {
        label: t('dashboard.add.payment'),
        icon: 'cash-outline',
        onPress: () => navigate('PaymentEditor', {}),
      },
      {
        label: t('dashboard.add.package'),
        icon: 'ticket-outline',
        onPress: () => navigate('SellPackage', {}),
      },
      {
        label: t('dashboard.add.student'),
        icon: 'person-add-outline',
        onPress: () => navigate('StudentEditor', {}),
      },
      { label: t('dashboard.add.class'), icon: 'book-outline', onPress: () => navigate('ClassEditor', {}) },
      { label: t('planner.add'), icon: 'clipboard-outline', onPress: () => navigate('PlanEditor', {}) },
      {
        label: t('dashboard.add.expense'),
        icon: 'wallet-outline',
        onPress: () => navigate('ExpenseEditor', {}),
      },
    ]);
  }

  return <IconButton variant="tile" icon="add" label={t('common.add')} onPress={showMenu} />;
}
