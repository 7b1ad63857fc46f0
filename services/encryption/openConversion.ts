import {createStore} from 'zustand/vanilla';

import {backoffMs} from '@/domain/backoff';
import {MINUTE_MS} from '@/domain/dates';
import type {AccountContext} from '@/services/account/context';
import type {Media} from '@/services/media/openMedia';
import {describeFailure} from '@/services/sync/failure';
import type {Sync} from '@/services/sync/openSync';
import type {Progress} from '@/services/sync/round';

import {convertFiles} from './convertFiles';

const RETRY = {firstMs: 10_000, maxMs: 15 * MINUTE_MS};

type ConversionState = {
  files: Progress | null;
  waitsForWifi: boolean;
  /** All is sealed, but until then an upload that began earlier could still land. */
  confirmsAt: number | null;
  failure: string | null;
};

export const initialConversionState = (): ConversionState => ({
  files: null,
  waitsForWifi: false,
  confirmsAt: null,
  failure: null,
});

/**
 * Sync seals the records. After it, this seals the files and asks the server to
 * confirm that nothing readable is left.
 */
export function openConversion(
  {services, keyring, remoteMedia, presence, lifetime}: AccountContext,
  sync: Sync,
  media: Media,
) {
  const state = createStore(initialConversionState);
  let running: AbortController | undefined;
  let backoff: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  const mayUpload = () => !media.waitsForWifi();

  function endBackoff() {
    clearTimeout(backoff);
    backoff = undefined;
  }

  /** Resolves to how long to rest before the next try. */
  async function convert(signal: AbortSignal) {
    const isSealed = await convertFiles({
      services,
      remoteMedia,
      keys: (await keyring.readKeys())!,
      signal,
      mayUpload,
      onProgress: files => state.setState({...initialConversionState(), files}),
    });
    if (!isSealed) {
      state.setState({waitsForWifi: !mayUpload()});
      return 0;
    }
    const {hasPlainRecords, waitMs} = await services.api.finishEncryption();
    state.setState({
      ...initialConversionState(),
      confirmsAt: waitMs ? services.now() + waitMs : null,
    });
    if (!hasPlainRecords) {
      failures = 0;
      await sync.syncNow();
      return waitMs || RETRY.firstMs;
    }
    await sync.retry();
    // The first time, it is likely that the pass merely lost a race.
    if (failures++) throw new Error('Some entries are not encrypted yet.');
    return 0;
  }

  async function convertIfDue() {
    const isDue =
      keyring.state.getState().status === 'converting' &&
      (mayUpload() || !state.getState().waitsForWifi);
    if (!isDue || running || backoff || !lifetime.isAlive()) return;
    running = new AbortController();
    const delayMs = await convert(running.signal).catch(error => {
      state.setState({failure: describeFailure(error)});
      return backoffMs(++failures, RETRY);
    });
    // Ends any transfer that ran out of time.
    running.abort();
    running = undefined;
    if (delayMs && lifetime.isAlive())
      backoff = setTimeout(endBackoff, delayMs);
  }

  function followConnection() {
    if (!mayUpload()) running?.abort();
  }

  sync.state.subscribe((now, before) => {
    if (before.running && !now.running && !now.failure) void convertIfDue();
  });
  keyring.state.subscribe(endBackoff);
  presence.onWake(endBackoff);
  presence.state.subscribe(followConnection);
  media.state.subscribe(followConnection);
  lifetime.onEnd(() => {
    endBackoff();
    running?.abort();
  });

  return {
    state,
    retry() {
      endBackoff();
      return sync.retry();
    },
  };
}
