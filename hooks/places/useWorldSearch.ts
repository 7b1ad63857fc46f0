import {useEffect, useState} from 'react';

import type {FoundPlace} from '@/domain/places/place';
import {services} from '@/services/services';
import {lastRegion} from '@/store/mapStore';
import {usePresenceStore} from '@/store/presenceStore';

const TYPING_PAUSE_MS = 250;

type Answer = {request: string; places: FoundPlace[]; failed?: boolean};

type SearchStatus = 'answered' | 'searching' | 'offline' | 'failed';

/** Asks the server. The last answer stays in view until the next one comes. */
export function useWorldSearch(query: string) {
  const online = usePresenceStore(state => state.online);
  const [attempt, setAttempt] = useState(0);
  const [answer, setAnswer] = useState<Answer>();
  const request = [query, online, attempt].join();

  useEffect(() => {
    if (!query) return setAnswer(undefined);
    let current = true;
    // It asks even when the phone says it is offline, which is only a hint.
    const timer = setTimeout(async () => {
      const places = await services()
        .api.searchPlaces(query, lastRegion())
        .catch(() => null);
      if (current) setAnswer({request, places: places ?? [], failed: !places});
    }, TYPING_PAUSE_MS);
    return () => {
      current = false;
      clearTimeout(timer);
    };
  }, [query, request]);

  function status(): SearchStatus {
    const settled = answer?.request === request;
    if (!query || (settled && !answer.failed)) return 'answered';
    if (!online) return 'offline';
    return settled ? 'failed' : 'searching';
  }

  return {
    places: (query && answer?.places) || [],
    status: status(),
    retry: () => setAttempt(attempt + 1),
  };
}
