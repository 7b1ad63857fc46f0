import type {When} from '../dates';
import type {Entry, Group} from '../records/schemas';
import {sourceId} from '../sourceId';
import {wellFormed} from '../text';
import {type Member} from '../transfer/member';
import {extensionOf, nameOf} from '../transfer/paths';

type FileKind = 'photo' | 'video' | 'audio' | 'pdf' | 'file';

/** A file of the device's own, which is read where it lies and is kept. */
type DeviceFile = {path: string; size: number; uri: string};

export type MediaFile = Member | DeviceFile;

export type FoundMedia = {
  kind: FileKind;
  name: string;
  /** Undefined if it is listed, but not in the export. */
  file?: MediaFile;
  durationSec?: number | null;
  /** Only our own archive knows a record's id. */
  id?: string;
};

export type FoundGroup = Pick<Group, 'id' | 'name'> &
  Partial<Pick<Group, 'color' | 'order'>> & {
    /** Of a trip, to tell it from another of the same name. */
    year?: string;
  };

/** What the preview has a switch for. */
export type Optional = 'stays' | 'cities' | 'walks' | 'wordless' | 'pins';

/** An entry as its source has it, before the diary's limits are applied. */
export type FoundEntry = {
  id: string;
  /** Or, where the source has no date, the zone in which to ask for one. */
  when: When | {undatedIn: string};
  fields: Partial<Entry>;
  tags?: string[];
  media?: FoundMedia[];
  /** What else the source holds of it, such as "music". */
  details?: string[];
  optional?: Optional;
  /** The source's own word, from which `fields.mood` is guessed. */
  moodName?: string;
  /** Where the source's dates do not show that the day comes first. */
  ifMonthFirst?: Pick<FoundEntry, 'id' | 'when'>;
};

/** What did not come in or go out. A note stands for an unknown number. */
export type Omission = {
  kind: FileKind | 'entry' | 'details' | 'note';
  name: string;
  cause: string;
  details?: string[];
};

export const idFrom = (...key: unknown[]) =>
  sourceId(wellFormed(key.join('/')));

const KINDS: [FileKind, RegExp][] = [
  ['photo', /^(jpe?g|png|gif|webp|hei[cf]|avif|bmp|tiff?)$/],
  ['video', /^(mp4|m4v|mov|3gp|webm|mkv|avi)$/],
  ['audio', /^(mp3|m4a|aac|wav|ogg|opus|amr)$/],
  ['pdf', /^pdf$/],
];

/** For a source that says no more of a file than its name. */
export const mediaNamed = (path: string, file?: MediaFile): FoundMedia => ({
  kind: KINDS.find(([, ends]) => ends.test(extensionOf(path)))?.[0] ?? 'file',
  name: nameOf(path),
  file,
});
