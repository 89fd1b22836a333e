import { type ComponentProps, type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { MIN_PASSCODE_LENGTH } from '../../core/lock';
import { useBlockSeconds } from '../../hooks/useBlockSeconds';
import { useLocalization } from '../../hooks/useLocalization';
import { useRuntime } from '../../hooks/useRuntime';
import { PasscodePad } from './PasscodePad';

interface PasscodeEntryProps extends Pick<ComponentProps<typeof PasscodePad>, 'cornerKey'> {
  prompt: string;
  onVerified: () => void;
}

/** Asks for the current passcode, which is checked as soon as it has the right length. */
export function PasscodeEntry({ prompt, cornerKey, onVerified }: PasscodeEntryProps): ReactNode {
  const { t } = useLocalization();
  const { lockStore, device } = useRuntime();
  const length = useStore(lockStore, ({ passcodeRecord }) => passcodeRecord?.length ?? MIN_PASSCODE_LENGTH);
  const blockSeconds = useBlockSeconds();
  const [digits, setDigits] = useState('');
  const [isWrong, setIsWrong] = useState(false);

  async function handleChange(nextDigits: string): Promise<void> {
    setIsWrong(false);
    setDigits(nextDigits.length < length ? nextDigits : '');
    if (nextDigits.length < length) return;
    const isCorrect = await lockStore.getState().verifyPasscode(nextDigits);
    device.haptics.play(isCorrect ? 'success' : 'error');
    if (isCorrect) onVerified();
    else setIsWrong(true);
  }

  const isBlocked = blockSeconds > 0;
  const unblockedMessage = isWrong ? t('lock.wrong') : prompt;
  return (
    <PasscodePad
      message={isBlocked ? t('lock.blocked', { seconds: blockSeconds }) : unblockedMessage}
      isError={isBlocked || isWrong}
      digits={digits}
      dotCount={length}
      isDisabled={isBlocked}
      cornerKey={cornerKey}
      onChange={(nextDigits) => void handleChange(nextDigits)}
    />
  );
}
