import { randomUUID } from 'expo-crypto';

export interface IdService {
  /** Returns a cryptographically random UUID. */
  createId: () => string;
}

export const idService: IdService = { createId: () => randomUUID() };
