import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { setBrandingImage } from '../db/profile/branding';
import type { WorkflowContext } from '../workflows/context';
import {
  deleteUnreferencedImages,
  type PendingImage,
  storeImage,
  takePendingImage,
} from '../workflows/images';
import { useCommand } from './useCommand';
import { useWorkflowContext } from './useNotebook';

/**
 * On mount, deletes images that an interrupted edit left behind, and resumes a pick during which
 * Android destroyed the activity. Use it once, inside the navigator.
 */
export function usePendingImageRecovery(): void {
  const navigation = useNavigation();
  const launchContext = useWorkflowContext();
  const runCommand = useCommand();

  async function resumePick(context: WorkflowContext, { kind, expenseId, uri }: PendingImage): Promise<void> {
    const fileName = await storeImage(context, kind, uri);
    if (kind === 'receipt') {
      navigation.navigate('ExpenseEditor', { expenseId: expenseId ?? undefined, receiptFileName: fileName });
      return;
    }
    setBrandingImage(context, kind, fileName);
    deleteUnreferencedImages(context);
    navigation.navigate('Branding');
  }

  const recoverImages = useEffectEvent(async () => {
    deleteUnreferencedImages(launchContext);
    const pendingImage = await takePendingImage(launchContext);
    if (pendingImage) await runCommand((context) => resumePick(context, pendingImage));
  });

  useEffect(() => {
    recoverImages().catch((error: unknown) => console.warn('Reading the pending image failed', error));
  }, []);
}
