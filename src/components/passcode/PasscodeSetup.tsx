import { type ReactNode, useState } from 'react';

import { MIN_PASSCODE_LENGTH } from '../../core/lock';
import { useLocalization } from '../../hooks/useLocalization';
import { useRuntime } from '../../hooks/useRuntime';
import { Button, Stack } from '../ui';
import { PasscodePad } from './PasscodePad';

interface PasscodeSetupProps {
  onSaved: () => void;
  /** Runs after the failure is displayed. */
  onSaveFailed?: () => void;
}

/** Asks for a new passcode twice and stores it. */
export function PasscodeSetup({ onSaved, onSaveFailed }: PasscodeSetupProps): ReactNode {
  const { t } = useLocalization();
  const { lockStore } = useRuntime();
  const [digits, setDigits] = useState('');
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const [failure, setFailure] = useState<'mismatch' | 'saveFailed' | null>(null);

  function restartSetup(reason: 'mismatch' | 'saveFailed'): void {
    setDigits('');
    setFirstEntry(null);
    setFailure(reason);
  }

  function handleSaveError(error: unknown): void {
    console.warn('Storing the passcode failed', error);
    restartSetup('saveFailed');
    onSaveFailed?.();
  }

  function handleChange(nextDigits: string): void {
    setFailure(null);
    setDigits(nextDigits);
    if (nextDigits.length !== firstEntry?.length) return;
    if (nextDigits === firstEntry)
      lockStore.getState().setPasscode(nextDigits).then(onSaved, handleSaveError);
    else restartSetup('mismatch');
  }

  function requestRepetition(): void {
    setFirstEntry(digits);
    setDigits('');
  }

  const prompt = firstEntry === null ? t('lock.create') : t('lock.repeat');
  return (
    <Stack gap="xl">
      <PasscodePad
        message={failure ? t(`lock.${failure}`) : prompt}
        isError={failure !== null}
        digits={digits}
        dotCount={firstEntry?.length ?? Math.max(MIN_PASSCODE_LENGTH, digits.length)}
        onChange={handleChange}
      />
      <Button
        variant="filled"
        label={t('common.continue')}
        isDisabled={firstEntry !== null || digits.length < MIN_PASSCODE_LENGTH}
        onPress={requestRepetition}
      />
    </Stack>
  );
}
