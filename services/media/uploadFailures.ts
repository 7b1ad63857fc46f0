import * as v from 'valibot';

import {UploadFailureSchema, type UploadFailure} from '@/domain/media/uploads';
import type {AccountContext} from '@/services/account/context';

const StoredSchema = v.array(v.tuple([v.string(), UploadFailureSchema]));

/** Each upload's last failure. Should it not be stored, the file is only tried sooner. */
export async function openUploadFailures({
  storedValue,
  lifetime,
}: AccountContext) {
  const stored = storedValue('media/failures', StoredSchema);
  const failures = new Map(await stored.read());

  function save() {
    if (lifetime.isAlive()) stored.write([...failures]).catch(() => {});
  }

  return {
    get: (id: string) => failures.get(id),
    set(id: string, failure: UploadFailure) {
      failures.set(id, failure);
      save();
    },
    clear(ids: string[]) {
      if (ids.filter(id => failures.delete(id)).length) save();
    },
  };
}

export type UploadFailures = Awaited<ReturnType<typeof openUploadFailures>>;
