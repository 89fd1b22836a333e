import type { KeyValueStorage } from '../core/keyValueStorage';
import { type AppStateService, appStateService } from './appState';
import { type BackButton, backButton } from './backButton';
import { type BiometricService, biometricService } from './biometrics';
import { type Clock, clock } from './clock';
import { type DatabaseService, databaseService } from './database';
import { type DateTimePicker, dateTimePicker } from './dateTimePicker';
import { type DocumentPicker, documentPicker } from './documentPicker';
import { createFileService, type FileService } from './files';
import { type Haptics, haptics } from './haptics';
import { type IdService, idService } from './ids';
import { type ImageService, imageService } from './images';
import { type LinkService, linkService } from './links';
import { type LocaleService, localeService } from './locale';
import { type NotificationService, notificationService } from './notifications';
import { type Printer, printer } from './printer';
import { type ScreenProtection, screenProtection } from './screenProtection';
import { secureStorage } from './secureStorage';
import { settingsStorage } from './settingsStorage';
import { type ShareSheet, shareSheet } from './shareSheet';
import { type SystemUi, systemUi } from './systemUi';

/** Everything that the app needs from the phone. The entry point hands it to App. */
export interface DeviceServices {
  appState: AppStateService;
  backButton: BackButton;
  biometrics: BiometricService;
  clock: Clock;
  databases: DatabaseService;
  dateTimePicker: DateTimePicker;
  documentPicker: DocumentPicker;
  files: FileService;
  haptics: Haptics;
  ids: IdService;
  images: ImageService;
  links: LinkService;
  locale: LocaleService;
  notifications: NotificationService;
  printer: Printer;
  screenProtection: ScreenProtection;
  secureStorage: KeyValueStorage;
  settingsStorage: KeyValueStorage;
  shareSheet: ShareSheet;
  systemUi: SystemUi;
}

export function createDeviceServices(): DeviceServices {
  return {
    appState: appStateService,
    backButton,
    biometrics: biometricService,
    clock,
    databases: databaseService,
    dateTimePicker,
    documentPicker,
    files: createFileService(),
    haptics,
    ids: idService,
    images: imageService,
    links: linkService,
    locale: localeService,
    notifications: notificationService,
    printer,
    screenProtection,
    secureStorage,
    settingsStorage,
    shareSheet,
    systemUi,
  };
}
