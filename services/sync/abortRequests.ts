const FIRESTORE_URL = /\/v1\/projects\/[^/]+\/databases\//;

let control = new AbortController();
let abortable: typeof fetch | undefined;

/** firestore/lite calls the global fetch and takes no signal, so one is added there. */
export function makeRequestsAbortable() {
  const plain = globalThis.fetch;
  if (plain === abortable) return;
  globalThis.fetch = abortable = (url, options) =>
    typeof url === 'string' && FIRESTORE_URL.test(url)
      ? plain(url, {...options, signal: control.signal})
      : plain(url, options);
}

/** A request that nobody waits for would share a slow link with its own retry. */
export function abortRequests() {
  control.abort();
  control = new AbortController();
}
