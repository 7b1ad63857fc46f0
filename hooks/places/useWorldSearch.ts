import {useEffect, useMemo, useRef, useState} from 'react';

import type {NameIndex} from '@/domain/places/nameIndex';
import type {FoundPlace} from '@/domain/places/place';
import {searchNames} from '@/domain/places/search';
import {useAccount} from '@/hooks/account/useAccount';
import {withTimeout} from '@/services/backend/timeout';
import {createPlainCheck} from '@/services/encryption/plainCheck';
import {useEncryptionStatus} from '@/store/encryptionStore';
import {lastRegion} from '@/store/mapStore';
import {usePresenceStore} from '@/store/presenceStore';

const TYPING_PAUSE_MS = 250;
/** After this long, the cells on the device answer until the server does. */
const SLOW_MS = 1000;

type SearchStatus = 'answered' | 'searching' | 'unasked' | 'offline' | 'failed';

type Answer = {request: string; places: FoundPlace[]; status: SearchStatus};

/**
 * Asks the server, and the kept cells if it is slow or out of reach. Typing also
 * names private places, so an encrypted diary asks the server only when told to.
 */
export function useWorldSearch(query: string) {
  const account = useAccount();
  const {naming, services} = account;
  const checkPlain = useMemo(() => createPlainCheck(account), [account]);
  const online = usePresenceStore(state => state.online);
  const [attempt, setAttempt] = useState(0);
  const [answer, setAnswer] = useState<Answer>();
  const keptNames = useRef<Promise<NameIndex[]>>(undefined);
  const [allowed, setAllowed] = useState<string>();
  const isAllowed = allowed === query;
  const maySend = useEncryptionStatus() === 'off' || isAllowed;
  const request = [query, online, attempt, maySend].join();

  useEffect(() => {
    if (!query) {
      keptNames.current = undefined;
      return setAnswer(undefined);
    }
    let current = true;
    // Asked during the pause, so that it delays no answer.
    const permission = maySend && !isAllowed ? checkPlain() : Promise.resolve();
    const show = (places: FoundPlace[], status: SearchStatus) =>
      current && setAnswer({request, places, status});

    async function searchKept() {
      keptNames.current ??= naming.cells.readNames().catch(() => []);
      const indexes = await keptNames.current;
      return current ? searchNames(indexes, query, lastRegion()) : [];
    }

    async function search() {
      if (!maySend) return show(await searchKept(), 'unasked');
      // It asks even when the phone says it is offline, which is only a hint.
      const asking = permission
        .then(() =>
          current ? services.api.searchPlaces(query, lastRegion()) : null,
        )
        .catch(() => null);
      const prompt =
        online && (await withTimeout(asking, SLOW_MS).catch(() => null));
      if (prompt) return show(prompt, 'answered');
      if (!current) return;

      const kept = await searchKept();
      show(kept, online ? 'searching' : 'offline');
      const late = await asking;
      if (late) show(late, 'answered');
      else if (online) show(kept, 'failed');
    }

    const timer = setTimeout(search, TYPING_PAUSE_MS);
    return () => {
      current = false;
      clearTimeout(timer);
    };
  }, [
    naming,
    services,
    query,
    online,
    maySend,
    isAllowed,
    checkPlain,
    request,
  ]);

  const isStale = query !== '' && answer?.request !== request;
  const shown = query ? answer : undefined;
  return {
    places: shown?.places ?? [],
    /** The places are an earlier query's, which stay so that the list does not jump. */
    isStale,
    status: isStale ? 'searching' : (shown?.status ?? 'answered'),
    searchWorld: () => setAllowed(query),
    retry: () => setAttempt(attempt + 1),
  };
}
