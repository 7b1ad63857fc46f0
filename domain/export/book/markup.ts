import {escapeUTF8} from 'entities/escape';

import {MOOD_LOOKS} from '@/constants/looks';
import {PALETTES} from '@/constants/theme';

import type {Attachment, Mood} from '../../records/schemas';

export type Markup = {source: string};

type Value = Markup | string | number | false | null | undefined | Value[];

/** A picture as base64 JPEG, since no phone prints one from a file. */
export type ReadPicture = (attachment: Attachment) => string;

function sourceOf(value: Value): string {
  if (typeof value === 'number') return String(Math.round(value * 100) / 100);
  if (typeof value === 'string') return escapeUTF8(value);
  if (Array.isArray(value)) return value.map(sourceOf).join('');
  return value ? value.source : '';
}

/** Escapes every string that is put in, so that the diarist's words stay text. */
export const markup = (
  fixed: TemplateStringsArray,
  ...values: Value[]
): Markup => ({
  source: fixed.reduce(
    (all, part, at) => all + sourceOf(values[at - 1]) + part,
  ),
});

export const image = (base64: string) =>
  markup`<img alt="" src="data:image/jpeg;base64,${{source: base64}}">`;

export const colorOf = (mood: Mood | null) =>
  mood ? MOOD_LOOKS[mood].color : PALETTES.light.accent;

export const moodDot = (mood: Mood | null) =>
  markup`<i class="dot" style="background: ${colorOf(mood)}"></i>`;

/** Each part keeps its own direction, among others that run the other way. */
export const dottedList = (parts: readonly string[]) =>
  parts.map((part, at) => markup`${at > 0 && ' · '}<bdi>${part}</bdi>`);
