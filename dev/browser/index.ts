import { Dimensions } from 'react-native';

import { parseLocalDateTime } from '../../src/core/dates';
import { createPasscodeRecord } from '../../src/core/lock';
import type { DeviceServices } from '../../src/device';
import { SETTINGS_KEYS } from '../../src/state/settingsStore';
import { enableLock } from '../../src/workflows/lockStorage';
import { type DatasetName, DATASETS, seedIfEmpty } from '../demo';
import { createStandInDevice } from '../standIns/device';
import { readFileBytes } from '../standIns/files';
import { createPhoneState, type PhoneState, setAppStatus } from '../standIns/phoneState';
import { loadSqlite } from '../standIns/sqlite';
import { BrowserPicker } from './BrowserPicker';
import { pickFile, showDocument, showDownload, showText } from './dialogs';
import { loadSnapshot, withPersistence } from './persistence';
import { resizeImageBytes } from './resizeImage';

const DEMO_PASSCODE = '1234';

// React Native has these, and Safari does not.
window.requestIdleCallback ??= (callback) => window.setTimeout(callback);
window.cancelIdleCallback ??= window.clearTimeout.bind(window);

/** Applies the URL parameters that the README lists. */
function applyParameters(phone: PhoneState, parameters: URLSearchParams): void {
  const deniedPermissions = parameters.get('deny')?.split(',') ?? [];
  if (deniedPermissions.includes('notifications'))
    phone.notificationPermission = phone.notificationAnswer = 'denied';
  phone.isPhotoAccessGranted = !deniedPermissions.includes('photos');
  if (parameters.has('biometrics')) phone.enrolledCredential = 'biometric';
  phone.isAuthenticationAccepted = parameters.get('biometrics') === 'accept';
  phone.locale.regionCode = parameters.get('region') ?? phone.locale.regionCode;
  phone.locale.uses24HourClock = parameters.get('clock') !== '12';
  // react-native-web has no font scale. This sets the layouts for one, and the gallery enlarges the text.
  Object.assign(Dimensions.get('window'), { fontScale: Number(parameters.get('fontScale') ?? 1) });
  for (const key of [SETTINGS_KEYS.language, SETTINGS_KEYS.theme]) {
    const value = parameters.get(key);
    if (value !== null) phone.settings.set(key, value);
  }
}

function createInteractiveServices(base: DeviceServices, phone: PhoneState): Partial<DeviceServices> {
  const getFileName = (uri: string): string => decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
  const showPdf = (uri: string): Promise<void> =>
    showDocument(getFileName(uri), new TextDecoder().decode(readFileBytes(phone.files, uri)));
  return {
    dateTimePicker: { kind: 'inline', Picker: BrowserPicker },
    shareSheet: {
      shareText: showText,
      shareFile: (uri, type) =>
        type === 'pdf' ? showPdf(uri) : showDownload(getFileName(uri), readFileBytes(phone.files, uri)),
    },
    printer: { ...base.printer, printPdf: (uri) => showPdf(uri).then(() => 'unknown') },
    documentPicker: {
      async pickDocument() {
        phone.pickedDocument = await pickFile('');
        return base.documentPicker.pickDocument();
      },
    },
    images: {
      ...base.images,
      async pickImage() {
        phone.pickedImage = (await pickFile('image/*'))?.bytes ?? null;
        return base.images.pickImage();
      },
      async resizeImage(uri, options) {
        const resizedUri = await base.images.resizeImage(uri, options);
        phone.files.set(resizedUri, [await resizeImageBytes(readFileBytes(phone.files, uri), options)]);
        return resizedUri;
      },
    },
  };
}

export async function createPreviewDevice(): Promise<DeviceServices> {
  const parameters = new URLSearchParams(window.location.search);
  const dataset = (Object.keys(DATASETS).find((name) => name === parameters.get('dataset')) ??
    'demo') as DatasetName;
  const sqlitePromise = loadSqlite();
  const phone = createPhoneState(parameters.has('reset') ? {} : await loadSnapshot(sqlitePromise, dataset));
  applyParameters(phone, parameters);
  document.addEventListener('visibilitychange', () =>
    setAppStatus(phone, document.hidden ? 'background' : 'active'),
  );

  const startTime = parameters.get('now');
  const clockOffsetMs = startTime === null ? 0 : parseLocalDateTime(startTime).getTime() - Date.now();
  const clock = {
    getCurrentInstant: () => new Date(Date.now() + clockOffsetMs),
    getMonotonicMs: () => performance.now(),
  };
  const base = createStandInDevice(await sqlitePromise, phone, () => crypto.randomUUID());
  const device = withPersistence(
    { ...base, ...createInteractiveServices(base, phone), clock },
    phone,
    dataset,
  );
  await seedIfEmpty(device, dataset);
  if (parameters.has('lock'))
    await enableLock(device, createPasscodeRecord(DEMO_PASSCODE, device.ids.createId()));
  return device;
}
