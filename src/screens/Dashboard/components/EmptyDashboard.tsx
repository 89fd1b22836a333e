import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RestoreButton } from '../../../components/RestoreButton';
import { Button, EmptyState } from '../../../components/ui';
import { useLocalization } from '../../../hooks/useLocalization';

export function EmptyDashboard(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocalization();
  return (
    <EmptyState icon="book-outline" title={t('dashboard.empty.title')} hint={t('dashboard.empty.hint')}>
      <Button
        variant="filled"
        icon="add"
        label={t('dashboard.empty.createClass')}
        onPress={() => navigation.navigate('ClassEditor', {})}
      />
      <Button
        icon="person-add-outline"
        label={t('dashboard.empty.addStudent')}
        onPress={() => navigation.navigate('StudentEditor', {})}
      />
      <RestoreButton />
    </EmptyState>
  );
}
