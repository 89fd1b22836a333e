import type { SqlJsStatic } from 'sql.js';

import type { KeyValueStorage } from '../../src/core/keyValueStorage';
import { addPageMargins } from '../../src/core/pageLayout';
import type { DeviceServices } from '../../src/device';
import { createMemoryFiles, readFileBytes } from './files';
import type { PhoneState } from './phoneState';
import { createMemoryDatabases } from './sqlite';

function createMemoryStorage(values: Map<string, string>): KeyValueStorage {
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Services that read and write `phone` instead of hardware. */
export function createStandInDevice(
  sqlite: SqlJsStatic,
  phone: PhoneState,
  createId: () => string,
): DeviceServices {
  const files = createMemoryFiles(phone.files, phone.rootUri);

  function createCacheFile(bytes: Uint8Array<ArrayBuffer>, extension: string): string {
    const uri = `${files.cacheDirectory}/${createId()}.${extension}`;
    phone.files.set(uri, [bytes]);
    return uri;
  }

  return {
    files,
    databases: createMemoryDatabases(sqlite, phone.databases),
    settingsStorage: createMemoryStorage(phone.settings),
    secureStorage: createMemoryStorage(phone.secrets),
    ids: { createId },
    clock: { getCurrentInstant: () => phone.now, getMonotonicMs: () => phone.monotonicMs },
    locale: { getLocale: () => phone.locale },
    appState: {
      getStatus: () => phone.appStatus,
      subscribe: (listener) => addListener(phone.appStatusListeners, listener),
    },
    backButton: {
      intercept(handler) {
        phone.backHandlers.push(handler);
        return () => void (phone.backHandlers = phone.backHandlers.filter((item) => item !== handler));
      },
    },
    biometrics: {
      getEnrolledCredential: async () => phone.enrolledCredential,
      authenticate: async () => phone.isAuthenticationAccepted,
    },
    screenProtection: { setEnabled: async (isEnabled) => void (phone.isScreenProtected = isEnabled) },
    notifications: {
      configure: async () => undefined,
      getPermission: async () => phone.notificationPermission,
      requestPermission: async () => (phone.notificationPermission = phone.notificationAnswer),
      canScheduleExactly: async () => phone.canScheduleExactly,
      requestExactScheduling: async () => void (phone.canScheduleExactly = true),
      schedule: async (notification) => `notification-${phone.scheduledNotifications.push(notification)}`,
      cancelAll: async () => void (phone.scheduledNotifications = []),
      subscribeToTaps: (listener) => addListener(phone.notificationTapListeners, listener),
    },
    images: {
      requestPermission: async () => phone.isPhotoAccessGranted,
      pickImage: async () => phone.pickedImage && createCacheFile(phone.pickedImage, 'png'),
      getPendingImage: async () => null,
      resizeImage: async (uri, { format }) => createCacheFile(readFileBytes(phone.files, uri), format),
    },
    documentPicker: {
      pickDocument: async () =>
        phone.pickedDocument && {
          name: phone.pickedDocument.name,
          uri: createCacheFile(phone.pickedDocument.bytes, 'tmp'),
        },
    },
    dateTimePicker: { kind: 'dialog', open: async () => phone.pickedDate },
    printer: {
      renderPdf: async (html) => createCacheFile(new TextEncoder().encode(addPageMargins(html)), 'pdf'),
      async printPdf(uri) {
        phone.printedUris.push(uri);
        return phone.printOutcome;
      },
    },
    shareSheet: {
      shareFile: async (uri) => void phone.sharedUris.push(uri),
      shareText: async (message) => void phone.sharedTexts.push(message),
    },
    links: {
      openUrl: async (url) => void phone.openedUrls.push(url),
      openSystemSettings: async () => void phone.openedUrls.push('app-settings:'),
    },
    haptics: { play: () => undefined },
    systemUi: {
      retainSplashScreen: async () => undefined,
      hideSplashScreen: () => undefined,
      setBackgroundColor: async () => undefined,
    },
  };
}
