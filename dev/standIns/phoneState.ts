import type { Database as SqlJsDatabase } from 'sql.js';

import type { DeviceLocale } from '../../src/core/locale';
import type { AppStatus } from '../../src/device/appState';
import type { EnrolledCredential } from '../../src/device/biometrics';
import type {
  LocalNotification,
  NotificationData,
  NotificationPermission,
} from '../../src/device/notifications';
import type { PrintOutcome } from '../../src/device/printer';
import type { FileEntries } from './files';

/** What a simulated phone stores, how its user answers, and what the app has done with it. */
export interface PhoneState {
  rootUri: string;
  databases: Map<string, SqlJsDatabase>;
  files: FileEntries;
  settings: Map<string, string>;
  secrets: Map<string, string>;
  now: Date;
  monotonicMs: number;
  locale: DeviceLocale;
  appStatus: AppStatus;
  appStatusListeners: Set<(status: AppStatus) => void>;
  backHandlers: (() => void)[];
  enrolledCredential: EnrolledCredential;
  isAuthenticationAccepted: boolean;
  isScreenProtected: boolean;
  notificationPermission: NotificationPermission;
  /** The user's answer to the permission prompt. */
  notificationAnswer: NotificationPermission;
  canScheduleExactly: boolean;
  scheduledNotifications: LocalNotification[];
  notificationTapListeners: Set<(data: NotificationData) => void>;
  isPhotoAccessGranted: boolean;
  /** What the user picks next; null cancels. */
  pickedImage: Uint8Array<ArrayBuffer> | null;
  pickedDocument: { name: string; bytes: Uint8Array<ArrayBuffer> } | null;
  pickedDate: Date | null;
  printOutcome: PrintOutcome;
  /** A stand-in PDF contains the HTML that it was rendered from. */
  printedUris: string[];
  sharedUris: string[];
  sharedTexts: string[];
  openedUrls: string[];
}

export function createPhoneState(overrides: Partial<PhoneState> = {}): PhoneState {
  return {
    rootUri: 'file:///phone',
    databases: new Map(),
    files: new Map(),
    settings: new Map(),
    secrets: new Map(),
    now: new Date(),
    monotonicMs: 0,
    locale: {
      languageCodes: ['en'],
      regionCode: 'GB',
      currencyCode: 'EUR',
      firstWeekday: 1,
      uses24HourClock: true,
    },
    appStatus: 'active',
    appStatusListeners: new Set(),
    backHandlers: [],
    enrolledCredential: 'none',
    isAuthenticationAccepted: false,
    isScreenProtected: false,
    notificationPermission: 'granted',
    notificationAnswer: 'granted',
    canScheduleExactly: true,
    scheduledNotifications: [],
    notificationTapListeners: new Set(),
    isPhotoAccessGranted: true,
    pickedImage: null,
    pickedDocument: null,
    pickedDate: null,
    printOutcome: 'completed',
    printedUris: [],
    sharedUris: [],
    sharedTexts: [],
    openedUrls: [],
    ...overrides,
  };
}

export function setAppStatus(phone: PhoneState, status: AppStatus): void {
  phone.appStatus = status;
  for (const listener of [...phone.appStatusListeners]) listener(status);
}
