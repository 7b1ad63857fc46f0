import type {Account} from '@/services/account/openAccount';

/** About as long as a place's name takes to type. */
const HOLDS_MS = 5000;

/**
 * Another device may have turned encryption on since this one last synced. The
 * check resolves only if the server has just said that none has.
 */
export function createPlainCheck({uid, services, sync}: Account) {
  const server = services.syncServer(uid);
  let last: {at: number; answer: Promise<void>} | undefined;

  async function isPlain() {
    const head = await server.readHead();
    return head?.diaryId && !head.keyId;
  }

  async function askServer() {
    if (await isPlain()) return;
    // A sync hears of the key, or has a new account's diary made.
    await sync.syncNow();
    if (!(await isPlain())) throw new Error('The backup may be encrypted.');
  }

  return () => {
    if (!last || Math.abs(services.now() - last.at) > HOLDS_MS) {
      last = {at: services.now(), answer: askServer()};
      last.answer.catch(() => (last = undefined));
    }
    return last.answer;
  };
}
