import pLimit from 'p-limit';

import {fileName, type Named} from '@/domain/media/names';
import {MediaRefusal} from '@/domain/media/refusal';
import type {Services} from '@/services/services';

import type {FetchedFiles} from './fetchedFiles';
import type {OwnFiles} from './ownFiles';
import {prepareMedia} from './prepare';

/**
 * For a file that the server lacks. A fetched copy may then be the last, so it
 * becomes one of the device's own. Resolves to its size, or null if there is none.
 */
export function createOwnCopyKeeper(
  services: Services,
  own: OwnFiles,
  fetched: FetchedFiles,
) {
  const enqueue = pLimit(1);

  async function adoptFetched(named: Named) {
    const name = fileName(named, 'full');
    const file = await fetched.find(name);
    if (!file) return;
    const source = {file, kind: named.kind, keepBytes: true};
    try {
      await prepareMedia(services, source, made => own.add(named, made));
    } catch (error) {
      if (!(error instanceof MediaRefusal)) throw error;
    }
    await own.markSaved([named.id]);
    await fetched.forget([name]);
  }

  return async (named: Named) => {
    const isFetched = await fetched.find(fileName(named, 'full'));
    if (isFetched && !(await own.size(named)))
      await enqueue(adoptFetched, named);
    return own.size(named);
  };
}
