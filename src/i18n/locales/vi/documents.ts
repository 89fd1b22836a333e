import type { Translation } from '../../translation';
import type * as en from '../en/documents';

export const documents: Translation<typeof en.documents> = {};

export const documentsErrors: Translation<typeof en.documentsErrors> = {};

export const documentsConsequences: Translation<typeof en.documentsConsequences> = {};
