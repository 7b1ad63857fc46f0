import {LIMITS} from '../limits';
import type {Attachment} from '../records/schemas';

export const VARIANTS = ['thumbnail', 'full'] as const;

export type Variant = (typeof VARIANTS)[number];
export type MediaKind = Attachment['kind'];

/** As much of an attachment as names its files. */
export type Named = Pick<Attachment, 'id' | 'kind'>;

const FILE_TYPES = {
  photo: {extension: 'jpg', type: 'image/jpeg', maxBytes: LIMITS.photoBytes},
  video: {extension: 'mp4', type: 'video/mp4', maxBytes: LIMITS.videoBytes},
} as const;

export const fileExtension = ({kind}: Pick<Named, 'kind'>) =>
  FILE_TYPES[kind].extension;

export const fileName = (named: Named, variant: Variant) =>
  `${named.id}.${variant === 'full' ? fileExtension(named) : 'thumb.jpg'}`;

export const kindOfFile = (name: string): MediaKind =>
  name.endsWith(FILE_TYPES.video.extension) ? 'video' : 'photo';

export const fileType = (name: string) => FILE_TYPES[kindOfFile(name)];

/** Of a file as the media server stores it. */
export const contentTypeOf = (name: string) =>
  name.endsWith('.sealed') ? 'application/octet-stream' : fileType(name).type;

/** Undefined unless fileName could have made the name. */
export const idOfFile = (name: string) =>
  /^([\w-]+)\.(?:thumb\.jpg|jpg|mp4)$/.exec(name)?.[1];

export const remoteFolder = (uid: string) => `users/${uid}/`;

export const remotePathOf = (uid: string, named: Named, variant: Variant) =>
  remoteFolder(uid) + fileName(named, variant);
