import {useEffect, useState} from 'react';

import {backoffMs} from '@/domain/backoff';
import {causeOf} from '@/domain/failure';
import type {Variant} from '@/domain/media/names';
import type {Attachment} from '@/domain/records/schemas';
import {useAccount} from '@/hooks/account/useAccount';
import {services} from '@/services/services';

const NOT_SENT = 'It has not been backed up from the device that has it.';
const RETRY = {firstMs: 3000, maxMs: 60_000};

type Outcome = {id: string; uri?: string; failure?: string};

/** Finds or fetches the file, once `wanted`. It is tried again until it comes. */
export function useAttachmentUri(
  {id, kind, remotePath}: Attachment,
  variant: Variant,
  wanted = true,
) {
  const {media, presence} = useAccount();
  const [outcome, setOutcome] = useState<Outcome>();
  const [tries, setTries] = useState(0);
  // A recycled card must not show the last entry's picture.
  const {uri, failure}: Partial<Outcome> = outcome?.id === id ? outcome : {};

  useEffect(() => {
    if (!wanted || uri) return;
    const control = new AbortController();
    const settle = (result: Omit<Outcome, 'id'>) =>
      control.signal.aborted || setOutcome({id, ...result});
    const tryAgain = () => setTries(count => count + 1);
    let timer: ReturnType<typeof setTimeout> | undefined;
    function fail(error: unknown) {
      settle({failure: remotePath ? causeOf(error) : NOT_SENT});
      // The end of a server's outage is nothing that the phone hears of.
      if (remotePath && !control.signal.aborted)
        timer = setTimeout(tryAgain, backoffMs(tries + 1, RETRY));
    }
    media
      .findFile({id, kind}, variant, control.signal)
      .then(path => services().files.uri(path))
      .then(found => settle({uri: found}), fail);
    const stopWaiting = presence.onWake(tryAgain);
    return () => {
      control.abort();
      clearTimeout(timer);
      stopWaiting();
    };
  }, [media, presence, id, kind, remotePath, variant, wanted, uri, tries]);

  return {
    uri,
    failure,
    retry() {
      setOutcome(undefined);
      setTries(tries + 1);
    },
  };
}
