import {createStore} from 'zustand/vanilla';

import {backoffMs} from '@/domain/backoff';
import {MINUTE_MS} from '@/domain/dates';
import type {AccountContext} from '@/services/account/context';
import type {Media} from '@/services/media/openMedia';
import {describeFailure} from '@/services/sync/failure';
import type {Sync} from '@/services/sync/openSync';
import type {Progress} from '@/services/sync/round';

import {convertFiles} from './convertFiles';

const RETRY = {firstMs: 10_000, mostMs: 15 * MINUTE_MS};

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
  let resting: ReturnType<typeof setTimeout> | undefined;
  let setbacks = 0;

  const mayUpload = () => !media.waitsForWifi();

  function endRest() {
    clearTimeout(resting);
    resting = undefined;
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
      setbacks = 0;
      await sync.syncNow();
      return waitMs || RETRY.firstMs;
    }
    await sync.retry();
    // The first time, it is likely that the pass merely lost a race.
    if (setbacks++) throw new Error('Some entries are not encrypted yet.');
    return 0;
  }

  async function convertIfDue() {
    const isDue =
      keyring.state.getState().status === 'converting' &&
      (mayUpload() || !state.getState().waitsForWifi);
    if (!isDue || running || resting || !lifetime.isAlive()) return;
    running = new AbortController();
    const restMs = await convert(running.signal).catch(error => {
      state.setState({failure: describeFailure(error)});
      return backoffMs(++setbacks, RETRY);
    });
    // Ends any transfer that ran out of time.
    running.abort();
    running = undefined;
    if (restMs && lifetime.isAlive()) resting = setTimeout(endRest, restMs);
  }

  function followConnection() {
    if (!mayUpload()) running?.abort();
  }

  sync.state.subscribe((now, before) => {
    if (before.running && !now.running && !now.failure) void convertIfDue();
  });
  keyring.state.subscribe(endRest);
  presence.onWake(endRest);
  presence.state.subscribe(followConnection);
  media.state.subscribe(followConnection);
  lifetime.onEnd(() => {
    endRest();
    running?.abort();
  });

  return {
    state,
    retry() {
      endRest();
      return sync.retry();
    },
  };
}
