import type { Translation } from '../../translation';
import type * as en from '../en/backups';

export const backups: Translation<typeof en.backups> = {};

export const backupsErrors: Translation<typeof en.backupsErrors> = {};

export const backupsConsequences: Translation<typeof en.backupsConsequences> = {};
