import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AttentionRow } from '../../../components/AttentionRow';
import { IconButton, Inline, Stack } from '../../../components/ui';
import { SPACING } from '../../../constants/theme';
import type { AttentionItem } from '../../../db/dashboard/listAttentionGroups';
import { type PackageAlert, setPackageAlertDismissed } from '../../../db/packages/packageAlerts';
import { useCommand } from '../../../hooks/useCommand';
import { useLocalization } from '../../../hooks/useLocalization';
import { useToast } from '../../../hooks/useToast';

export function DismissibleRow({ item }: { item: AttentionItem & { alert: PackageAlert } }): ReactNode {
  const { t } = useLocalization();
  const runCommand = useCommand();
  const showToast = useToast();
  const { studentId, studentName } = item.alert;

  function dismissAlert(): void {
    const undoAction = {
      label: t('common.undo'),
      onPress: () => void runCommand((context) => setPackageAlertDismissed(context, studentId, false)),
    };
    void runCommand((context) => setPackageAlertDismissed(context, studentId, true), {
      onSuccess: () => showToast({ message: t('dashboard.attention.package.dismissed'), action: undoAction }),
    });
  }

  return (
    <Inline gap="none" style={styles.row}>
      <Stack fill>
        <AttentionRow item={item} hidesChevron />
      </Stack>
      <IconButton
        icon="close"
        label={t('dashboard.attention.package.dismiss', { name: studentName })}
        onPress={dismissAlert}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -SPACING.md },
});
