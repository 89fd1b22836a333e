import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Image, View } from 'react-native';

import {
  Button,
  ButtonRow,
  Card,
  EmptySection,
  type FieldProps,
  Icon,
  Section,
  Touchable,
  useField,
} from '../../../components/ui';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useCommand } from '../../../hooks/useCommand';
import { useLocalization } from '../../../hooks/useLocalization';
import { useWorkflowContext } from '../../../hooks/useNotebook';
import { createStyleHook } from '../../../hooks/useTheme';
import { getImageUri, pickAndStoreImage } from '../../../workflows/images';
import { useAbandonedImageCleanup } from '../useAbandonedImageCleanup';

function ReceiptThumbnail({ fileName }: { fileName: string }): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  const context = useWorkflowContext();
  return (
    <Touchable
      aria-label={context.t('expenses.receipt.view')}
      onPress={() => navigation.navigate('ReceiptViewer', { fileName })}
    >
      <Image aria-hidden source={{ uri: getImageUri(context, fileName) }} style={styles.image} />
      <View style={styles.badge}>
        <Icon name="expand-outline" size={18} />
      </View>
    </Touchable>
  );
}

export function ReceiptField<Values extends FieldValues>({
  control,
  name,
  label,
  expenseId,
}: FieldProps<Values> & { expenseId: string | null }): ReactNode {
  const { t } = useLocalization();
  const runCommand = useCommand();
  const { value: fileName, setValue } = useField<string, Values>({ control, name });
  useAbandonedImageCleanup(fileName);

  function pickReceipt(): Promise<boolean> {
    return runCommand((context) => pickAndStoreImage(context, 'receipt', expenseId), {
      onSuccess: (pickedFileName) => setValue(pickedFileName ?? fileName),
    });
  }

  return (
    <Section title={label}>
      {fileName === null ? (
        <EmptySection icon="receipt-outline" hint={t('expenses.receipt.hint')}>
          <Button
            variant="text"
            icon="image-outline"
            label={t('expenses.receipt.add')}
            onPress={pickReceipt}
          />
        </EmptySection>
      ) : (
        <Card>
          <ReceiptThumbnail fileName={fileName} />
          <ButtonRow>
            <Button label={t('expenses.receipt.replace')} onPress={pickReceipt} />
            <Button tone="danger" label={t('common.remove')} onPress={() => setValue(null)} />
          </ButtonRow>
        </Card>
      )}
    </Section>
  );
}

const useStyles = createStyleHook((colors) => ({
  image: { height: 160, borderRadius: RADIUS.control, backgroundColor: colors.background },
  badge: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
