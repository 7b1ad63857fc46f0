const FIRESTORE_URL = /\/v1\/projects\/[^/]+\/databases\//;

/** More than are ever in flight. A fetch resolves before its body arrives, so we cannot tell when one ends. */
const MAX_REMEMBERED = 64;

const latest: AbortController[] = [];
let abortable: typeof fetch | undefined;

// One for each request: a shared signal would gather a listener from every one.
function createSignal() {
  const control = new AbortController();
  if (latest.push(control) > MAX_REMEMBERED) latest.shift();
  return control.signal;
}

/** firestore/lite calls the global fetch and takes no signal, so one is added there. */
export function makeRequestsAbortable() {
  const plain = globalThis.fetch;
  if (plain === abortable) return;
  globalThis.fetch = abortable = (url, options) =>
    typeof url === 'string' && FIRESTORE_URL.test(url)
      ? plain(url, {...options, signal: createSignal()})
      : plain(url, options);
}

/** A request that nobody waits for would share a slow link with its own retry. */
export const abortRequests = () =>
  latest.splice(0).forEach(control => control.abort());
