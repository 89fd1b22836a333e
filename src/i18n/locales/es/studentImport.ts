import type { Translation } from '../../translation';
import type * as en from '../en/studentImport';

export const studentImport: Translation<typeof en.studentImport> = {};

export const studentImportErrors: Translation<typeof en.studentImportErrors> = {};

export const studentImportConsequences: Translation<typeof en.studentImportConsequences> = {};
