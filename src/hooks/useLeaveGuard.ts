import { useNavigation, usePreventRemove } from '@react-navigation/native';

import type { SubmittableForm } from './useCommandForm';
import { useDialogs } from './useDialogs';

/** Asks before the screen closes with unsaved changes. */
export function useLeaveGuard({ isDirty, isJustSaved }: SubmittableForm): void {
  const navigation = useNavigation();
  const { confirmDiscard } = useDialogs();

  usePreventRemove(isDirty, ({ data }) => {
    if (isJustSaved()) {
      navigation.dispatch(data.action);
      return;
    }
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}
