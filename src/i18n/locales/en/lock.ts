export const lock = {
  title: 'App lock',
  enable: 'Lock Chalkbook',
  enableHint: 'At launch, and after a minute in the background',
  change: 'Change passcode',
  explanation:
    'Your fingerprint or face unlocks the app if this phone has one set up. While the lock is on, the app switcher shows nothing, and Android blocks screenshots. Exported backups are not locked.',
  enter: 'Enter your passcode',
  enterCurrent: 'Enter your current passcode',
  create: 'Choose a passcode of 4 to 6 digits',
  repeat: 'Enter it once more',
  mismatch: 'The two did not match. Start again.',
  wrong: 'Wrong passcode. Try again.',
  blocked: 'Too many attempts. Try again in {{seconds}} s.',
  digitCount: 'Digits entered: {{number}}',
  deleteDigit: 'Delete the last digit',
  useBiometrics: 'Unlock with fingerprint or face',
  prompt: 'Unlock Chalkbook',
  usePasscode: 'Use passcode',
  forgot: 'Forgot passcode',
  resetPrompt: 'Confirm it is you to set a new passcode',
  lostTitle: 'Set a new passcode',
  lostHint: 'This phone can no longer read your passcode. Your notebook is untouched.',
  enabled: 'The lock is on',
  disabled: 'The lock is off',
  changed: 'Passcode changed',
  saveFailed: 'The phone could not store this. Try again.',
} as const;

export const lockErrors = {} as const;

export const lockConsequences = {} as const;
