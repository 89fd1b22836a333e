import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export type EnrolledCredential = 'none' | 'deviceCredential' | 'biometric';

export interface AuthenticationPrompt {
  message: string;
  cancelLabel: string;
  /** Also accepts the phone's own PIN, pattern or passcode. */
  allowsDeviceCredential: boolean;
}

export interface BiometricService {
  getEnrolledCredential(): Promise<EnrolledCredential>;
  /** Resolves false on cancellation, lockout or a mismatch. Android can also reject. */
  authenticate(prompt: AuthenticationPrompt): Promise<boolean>;
}

export const biometricService: BiometricService = {
  async getEnrolledCredential() {
    const level = await getEnrolledLevelAsync();
    if (level === SecurityLevel.NONE) return 'none';
    return level === SecurityLevel.SECRET ? 'deviceCredential' : 'biometric';
  },
  async authenticate({ message, cancelLabel, allowsDeviceCredential }) {
    const result = await authenticateAsync({
      promptMessage: message,
      cancelLabel,
      disableDeviceFallback: !allowsDeviceCredential,
      // An empty label hides the iOS fallback button.
      ...(allowsDeviceCredential ? {} : { fallbackLabel: '' }),
    });
    return result.success;
  },
};
