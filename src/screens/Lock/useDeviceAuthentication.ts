import { useEffect, useEffectEvent, useState } from 'react';

import type { EnrolledCredential } from '../../device/biometrics';
import { useLocalization } from '../../hooks/useLocalization';
import { useRuntime } from '../../hooks/useRuntime';

interface DeviceAuthentication {
  /** Null until the phone has answered. */
  credential: EnrolledCredential | null;
  unlockWithBiometrics: () => Promise<void>;
  /** Resolves true if the user proved that they own the phone. */
  confirmOwnership: () => Promise<boolean>;
}

function handleFailure(error: unknown): false {
  console.warn('Device authentication failed', error);
  return false;
}

/** Prompts for biometrics once per lock, as soon as the app is active. */
export function useDeviceAuthentication(): DeviceAuthentication {
  const { t } = useLocalization();
  const { device, lockStore } = useRuntime();
  const [credential, setCredential] = useState<EnrolledCredential | null>(null);

  async function unlockWithBiometrics(): Promise<void> {
    const { getBlockSeconds, passcodeRecord, unlock } = lockStore.getState();
    if (passcodeRecord === null || getBlockSeconds() > 0) return;
    const prompt = {
      message: t('lock.prompt'),
      cancelLabel: t('lock.usePasscode'),
      allowsDeviceCredential: false,
    };
    if (await device.biometrics.authenticate(prompt).catch(handleFailure)) unlock();
  }
  const showBiometricPrompt = useEffectEvent(() => void unlockWithBiometrics());

  useEffect(() => {
    // After a failure, assuming a credential keeps a passcode reset behind the system prompt.
    device.biometrics.getEnrolledCredential().then(setCredential, (error: unknown) => {
      handleFailure(error);
      setCredential('deviceCredential');
    });
  }, [device]);

  useEffect(() => {
    if (credential !== 'biometric') return;
    if (device.appState.getStatus() === 'active') return showBiometricPrompt();
    const unsubscribe = device.appState.subscribe((status) => {
      if (status !== 'active') return;
      unsubscribe();
      showBiometricPrompt();
    });
    return unsubscribe;
  }, [device, credential]);

  return {
    credential,
    unlockWithBiometrics,
    confirmOwnership: () =>
      device.biometrics
        .authenticate({
          message: t('lock.resetPrompt'),
          cancelLabel: t('common.cancel'),
          allowsDeviceCredential: true,
        })
        .catch(handleFailure),
  };
}
