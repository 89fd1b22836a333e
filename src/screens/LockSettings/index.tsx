import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { PasscodeEntry } from '../../components/passcode/PasscodeEntry';
import { PasscodeSetup } from '../../components/passcode/PasscodeSetup';
import { Banner, Button, IconTile, Row, RowGroup, Screen, Stack, SwitchRow } from '../../components/ui';
import { useCommand } from '../../hooks/useCommand';
import { useLocalization } from '../../hooks/useLocalization';
import { useRuntime } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { runDeviceOperation } from '../../workflows/context';

type Step = 'overview' | 'verifyToDisable' | 'verifyToChange' | 'enable' | 'change';

export function LockSettingsScreen(): ReactNode {
  const { t } = useLocalization();
  const { lockStore } = useRuntime();
  const isEnabled = useStore(lockStore, (state) => state.isEnabled);
  const hasPasscode = useStore(lockStore, ({ passcodeRecord }) => passcodeRecord !== null);
  const showToast = useToast();
  const runCommand = useCommand();
  const [step, setStep] = useState<Step>('overview');

  function returnToOverview(message: string): void {
    setStep('overview');
    showToast({ message });
  }

  function disableLock(): void {
    void runCommand(() => runDeviceOperation('storageFailed', lockStore.getState().disable), {
      onSuccess: () => returnToOverview(t('lock.disabled')),
    });
  }

  function handleToggle(isEnabling: boolean): void {
    if (isEnabling) setStep('enable');
    else if (hasPasscode) setStep('verifyToDisable');
    else disableLock();
  }

  if (step !== 'overview') {
    return (
      <Screen title={t('lock.title')}>
        <Stack justify="center" style={{ flexGrow: 1 }}>
          {step === 'enable' || step === 'change' ? (
            <PasscodeSetup
              onSaved={() => returnToOverview(step === 'enable' ? t('lock.enabled') : t('lock.changed'))}
            />
          ) : (
            <PasscodeEntry
              prompt={t('lock.enterCurrent')}
              onVerified={step === 'verifyToDisable' ? disableLock : () => setStep('change')}
            />
          )}
          <Button variant="text" label={t('common.cancel')} onPress={() => setStep('overview')} />
        </Stack>
      </Screen>
    );
  }

  return (
    <Screen title={t('lock.title')}>
      <RowGroup>
        <SwitchRow
          title={t('lock.enable')}
          subtitle={t('lock.enableHint')}
          leading={<IconTile icon="lock-closed-outline" />}
          value={isEnabled}
          onChange={handleToggle}
        />
        {isEnabled && (
          <Row
            title={t('lock.change')}
            leading={<IconTile icon="keypad-outline" />}
            onPress={() => setStep(hasPasscode ? 'verifyToChange' : 'change')}
          />
        )}
      </RowGroup>
      <Banner message={t('lock.explanation')} />
    </Screen>
  );
}
