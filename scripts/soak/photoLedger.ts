import {sealedName} from '@/domain/encryption/sealedFiles';
import {fileName, VARIANTS} from '@/domain/media/names';
import type {Attachment} from '@/domain/records/schemas';
import type {LocalStore} from '@/services/diary/localStore';
import {ownPath} from '@/services/media/ownFiles';

import {UID, type World} from './world';

const canBeRead = (store: LocalStore, entryId: string) =>
  Boolean(store.record('entries', entryId)) ||
  store.records('versions').some(({entry}) => entry.id === entryId);

/** The photos that the diarist saved, and whether "backed up" was ever untrue. */
export class PhotoLedger {
  readonly saved = new Map<string, Attachment>();
  /** Photos that were taken off their entries. */
  readonly removed = new Set<string>();
  /** Entries and photos that were deleted for good, or over 30 days ago. */
  readonly mayEnd = new Set<string>();
  /** Roll-backs, and losses in the bucket. */
  disasters = 0;
  claimedFalsely = false;

  private deletedLongAgo = new Set<string>();
  private endedWrongly = false;

  constructor(private world: World) {
    const {server} = world;
    const living = new Set<string>();
    server.onWrite(({collection, id, data}) => {
      if (collection !== 'attachments') return;
      if (!data.deleted) return void living.add(id);
      const entryId = this.saved.get(id)?.entryId;
      if (!living.delete(id) || !entryId || this.mayEnd.has(id)) return;
      this.endedWrongly ||= !(
        this.mayEnd.has(entryId) && server.peek('entries', entryId)?.deleted
      );
    });
  }

  noteMonth(deletedEntries: Iterable<string>) {
    for (const id of [...deletedEntries, ...this.removed]) {
      this.deletedLongAgo.add(id);
      this.mayEnd.add(id);
    }
  }

  isOverdue(entryId: string) {
    const {peek} = this.world.server;
    return (
      this.deletedLongAgo.has(entryId) && peek('entries', entryId)?.deleted
    );
  }

  /** An original that goes while its entry is gone for good cannot come back with it. */
  noteRemoval(path: string, store: LocalStore) {
    for (const photo of this.saved.values())
      if (
        path === ownPath(UID, photo, 'full') &&
        this.mayEnd.has(photo.entryId) &&
        !canBeRead(store, photo.entryId)
      )
        this.saved.delete(photo.id);
  }

  lostPhotos(store: LocalStore) {
    return (
      this.endedWrongly ||
      [...this.saved.values()]
        .filter(
          ({id, entryId}) =>
            !this.mayEnd.has(id) &&
            !(this.removed.has(id) && this.mayEnd.has(entryId)) &&
            canBeRead(store, entryId),
        )
        .some(
          each =>
            !store.record('attachments', each.id) || !this.isInBucket(each),
        )
    );
  }

  /** Whether the servers lack something that the device takes to be backed up. */
  isMistaken(store: LocalStore, checked = store.records('attachments')) {
    const {peek} = this.world.server;
    const isUnchanged = ({id, updatedAt}: Attachment) => {
      const held = peek('attachments', id);
      return !held || (!held.deleted && held.updatedAt === updatedAt);
    };
    return (
      store
        .rows('entries')
        .some(
          row => row.syncState === 'synced' && !peek('entries', row.record.id),
        ) ||
      checked
        .flatMap(
          ({id, remotePath}) =>
            (remotePath && store.record('attachments', id)) || [],
        )
        .some(
          each =>
            each.remotePath && isUnchanged(each) && !this.isInBucket(each),
        )
    );
  }

  private isInBucket(photo: Attachment) {
    const {objects} = this.world.bucket;
    const keyId = this.world.server.peekHead()?.keyId ?? '';
    return VARIANTS.map(variant => fileName(photo, variant)).every(
      name => objects.has(name) || objects.has(sealedName(name, keyId)),
    );
  }
}
