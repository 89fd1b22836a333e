import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PasscodeEntry } from '../../components/passcode/PasscodeEntry';
import { PasscodeSetup } from '../../components/passcode/PasscodeSetup';
import { Button, EmptyState, Screen, Stack, Text } from '../../components/ui';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useBlockSeconds } from '../../hooks/useBlockSeconds';
import { useLocalization } from '../../hooks/useLocalization';
import { useRuntime } from '../../hooks/useRuntime';
import { useDeviceAuthentication } from './useDeviceAuthentication';

export function LockScreen(): ReactNode {
  const { t } = useLocalization();
  const { lockStore } = useRuntime();
  const { unlock } = lockStore.getState();
  const isPasscodeLost = useStore(lockStore, ({ passcodeRecord }) => passcodeRecord === null);
  const isBlocked = useBlockSeconds() > 0;
  const { credential, unlockWithBiometrics, confirmOwnership } = useDeviceAuthentication();
  const [isResetting, setIsResetting] = useState(false);

  async function startReset(): Promise<void> {
    setIsResetting(credential === 'none' || (await confirmOwnership()));
  }

  if (isPasscodeLost && !isResetting) {
    return (
      <Screen isHeaderHidden>
        <EmptyState icon="key-outline" title={t('lock.lostTitle')} hint={t('lock.lostHint')}>
          <Button
            variant="filled"
            label={t('common.continue')}
            isDisabled={credential === null}
            onPress={startReset}
          />
        </EmptyState>
      </Screen>
    );
  }

  const biometricKey = {
    icon: 'finger-print',
    label: t('lock.useBiometrics'),
    onPress: unlockWithBiometrics,
  } as const;
  const canReset = !isResetting && !isBlocked && credential !== null && credential !== 'none';
  return (
    <Screen isHeaderHidden>
      <Stack gap="sm" justify="center" style={styles.content}>
        <Text role="heading" variant="amount" tone="primary" align="center">
          {t('common.appName')}
        </Text>
        {/* The owner is already confirmed, so a secure store that stays unreachable must not lock them out. */}
        {isResetting ? (
          <PasscodeSetup onSaved={unlock} onSaveFailed={unlock} />
        ) : (
          <PasscodeEntry
            prompt={t('lock.enter')}
            cornerKey={credential === 'biometric' ? biometricKey : undefined}
            onVerified={unlock}
          />
        )}
        <View style={styles.reset}>
          {canReset && <Button variant="text" label={t('lock.forgot')} onPress={startReset} />}
        </View>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  reset: { minHeight: MIN_TOUCH_SIZE, marginTop: SPACING.md },
});
