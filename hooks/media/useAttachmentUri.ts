import {useNavigation} from 'expo-router';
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

/** Finds or fetches the file, once `wanted`. While its screen is in front, it is tried until it comes. */
export function useAttachmentUri(
  {id, kind, remotePath}: Attachment,
  variant: Variant,
  wanted = true,
) {
  const {media, presence} = useAccount();
  // Not useIsFocused, which would redraw every picture on leaving the screen.
  const navigation = useNavigation();
  const [outcome, setOutcome] = useState<Outcome>();
  const [tries, setTries] = useState(0);
  // A recycled card must not show the last entry's picture.
  const {uri, failure}: Partial<Outcome> = outcome?.id === id ? outcome : {};

  useEffect(() => {
    if (!wanted || uri) return;
    const control = new AbortController();
    const settle = (result: Omit<Outcome, 'id'>) =>
      control.signal.aborted || setOutcome({id, ...result});
    const tryAgain = () => navigation.isFocused() && setTries(tries + 1);
    const stops = [presence.onWake(tryAgain)];
    function fail(error: unknown) {
      settle({failure: remotePath ? causeOf(error) : NOT_SENT});
      if (!remotePath || control.signal.aborted) return;
      // The end of a server's outage is nothing that the phone hears of.
      const timer = setTimeout(tryAgain, backoffMs(tries + 1, RETRY));
      stops.push(
        () => clearTimeout(timer),
        navigation.addListener('focus', tryAgain),
      );
    }
    media
      .findFile({id, kind}, variant, control.signal)
      .then(path => services().files.uri(path))
      .then(found => settle({uri: found}), fail);
    return () => {
      control.abort();
      stops.forEach(stop => stop());
    };
  }, [
    media,
    presence,
    navigation,
    id,
    kind,
    remotePath,
    variant,
    wanted,
    uri,
    tries,
  ]);

  return {
    uri,
    failure,
    retry() {
      setOutcome(undefined);
      setTries(tries + 1);
    },
  };
}
