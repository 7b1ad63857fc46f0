import {applyLookupToDraft} from '@/domain/places/naming';
import type {Point} from '@/domain/records/schemas';
import type {AccountContext} from '@/services/account/context';
import type {Drafts} from '@/services/drafts/openDrafts';
import type {Sync} from '@/services/sync/openSync';

import {startNaming} from './placeNamer';

const DRAFT_TIMEOUT_MS = 4000;

/** Names drafts as they are written, and in the background whatever was saved without a name. */
export function openNaming(
  {
    services: {api},
    diary,
    presence,
    lifetime,
    afterLoad,
    report,
  }: AccountContext,
  sync: Sync,
  drafts: Drafts,
) {
  afterLoad(() => {
    const namer = startNaming(diary, {
      lookUp: api.lookUpPlaces,
      mustWait: () => sync.state.getState().firstPullProgress !== null,
      onUnsaved: report('Place names were not saved.'),
    });
    presence.onWake(namer.wake);
    lifetime.onEnd(namer.stop);
  });

  return {
    /** If it rejects, the entry saves without a name and is given one later. */
    async nameDraft(id: string, point: Point) {
      const [place] = await api.lookUpPlaces([point], DRAFT_TIMEOUT_MS);
      drafts.revise(id, draft => applyLookupToDraft(draft, point, place));
    },
  };
}
