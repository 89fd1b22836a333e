import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import type { SubmittableForm } from './useCommandForm';

/**
 * For a screen on which another command, such as a deletion, makes the form's changes irrelevant.
 * Pass `guardedForm` to FormScreen; `closeWithoutSaving` then goes back without the discard question.
 */
export function useCloseWithoutSaving(form: SubmittableForm): {
  guardedForm: SubmittableForm;
  closeWithoutSaving: () => void;
} {
  const navigation = useNavigation();
  const isClosing = useRef(false);
  return {
    guardedForm: { ...form, isJustSaved: () => isClosing.current || form.isJustSaved() },
    closeWithoutSaving() {
      if (isClosing.current) return;
      isClosing.current = true;
      navigation.goBack();
    },
  };
}
