import {useEffect, useState} from 'react';

import {causeOf} from '@/domain/failure';
import type {Variant} from '@/domain/media/names';
import type {Attachment} from '@/domain/records/schemas';
import {useAccount} from '@/hooks/account/useAccount';
import {services} from '@/services/services';

const NOT_SENT = 'It has not been backed up from the device that has it.';

type Outcome = {id: string; uri?: string; failure?: string};

/** Finds or fetches the file, once `wanted`. A failure is retried on reconnect. */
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
    media
      .findFile({id, kind}, variant, control.signal)
      .then(path => services().files.uri(path))
      .then(
        found => settle({uri: found}),
        error => settle({failure: remotePath ? causeOf(error) : NOT_SENT}),
      );
    const stopWaiting = presence.onWake(() => setTries(count => count + 1));
    return () => {
      control.abort();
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
