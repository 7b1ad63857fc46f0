import {causeOf} from '@/domain/failure';

/** Why no retry can help until the diarist, or the server, has acted. */
export type Halt =
  | 'session-invalid'
  | 'being-deleted'
  | 'diary-removed'
  | 'needs-words'
  | 'encryption-undone';

export class HaltError extends Error {
  constructor(readonly halt: Halt) {
    super(HALT_WORDS[halt]);
  }
}

const HALT_WORDS: Record<Halt, string> = {
  'session-invalid': 'Sign in again to sync.',
  'being-deleted': 'This account is being deleted.',
  'diary-removed': 'The server no longer holds this diary.',
  'needs-words': 'Your backup is encrypted, and needs your twelve words.',
  'encryption-undone': 'Your backup is no longer fully encrypted.',
};

const HALTS: Partial<Record<string, Halt>> = {
  unauthenticated: 'session-invalid',
  'auth/user-disabled': 'session-invalid',
  'auth/user-token-expired': 'session-invalid',
  'auth/invalid-refresh-token': 'session-invalid',
  'functions/unauthenticated': 'session-invalid',
  'functions/failed-precondition': 'being-deleted',
};

const firebaseCode = (error: unknown) => {
  const {name, code} = Object(error);
  return name === 'FirebaseError' ? String(code) : '';
};

export const haltOf = (error: unknown) =>
  error instanceof HaltError
    ? error.halt
    : (HALTS[firebaseCode(error)] ?? null);

/** Why a sync failed, as a sentence for the diarist. */
export function describeFailure(error: unknown) {
  const halt = haltOf(error);
  if (halt) return HALT_WORDS[halt];
  const code = firebaseCode(error);
  if (code === 'permission-denied') return 'The server refused this device.';
  if (code === 'resource-exhausted') return 'The server is over its quota.';
  return code ? 'The server could not be reached.' : causeOf(error);
}
