import {FAILSAFE_SCHEMA, load} from 'js-yaml';
import * as v from 'valibot';

import {createDetailNamer} from './details';
import {maybe, maybeFlag, maybeText} from './fields';
import {pointOf} from '../../geo';

const FRONT_MATTER = /^\s*---[ \t]*\n([^]*?\n)??(?:---|\.\.\.)[ \t]*(?:\n|$)/;

/** A list, or one text with commas. */
const texts = maybe(
  v.pipe(
    v.union([v.string(), v.array(v.nullable(v.string()))]),
    v.transform(value =>
      String(value)
        .split(',')
        .map(text => text.trim())
        .filter(Boolean),
    ),
  ),
);

const PropertiesSchema = v.object({
  title: maybeText,
  date: maybeText,
  created: maybeText,
  time: maybeText,
  tags: texts,
  tag: texts,
  mood: maybeText,
  weather: maybeText,
  location: texts,
  coordinates: texts,
  starred: maybeFlag,
  favorite: maybeFlag,
});

/** Every value stays text, so that no date takes a zone and no "no" turns false. */
function loadProperties(yaml: string) {
  try {
    const loaded = load(yaml, {schema: FAILSAFE_SCHEMA, json: true}) ?? {};
    if (typeof loaded !== 'object' || Array.isArray(loaded)) return undefined;
    return Object.fromEntries(
      Object.entries(loaded).map(([key, value]) => [key.toLowerCase(), value]),
    );
  } catch {
    return undefined;
  }
}

const pointIn = (pair: string[] = []) =>
  pair.length === 2 ? pointOf(Number(pair[0]), Number(pair[1])) : undefined;

/** A note's properties and its text. What is not valid YAML stays in the text. */
export function splitFrontMatter(note: string) {
  const whole = note.replace(/\r\n?/g, '\n');
  const [block = '', yaml = ''] = FRONT_MATTER.exec(whole) ?? [];
  const loaded = loadProperties(yaml);
  const read = v.parse(PropertiesSchema, loaded ?? {});
  const readKeys = Object.entries(read).flatMap(([key, value]) =>
    value === undefined ? [] : key,
  );

  return {
    ...read,
    text: loaded ? whole.slice(block.length) : whole,
    // Obsidian lets spaces part the tags in one text, but not those of a list.
    tags: [...(read.tags ?? []), ...(read.tag ?? [])].flatMap(tag =>
      typeof loaded?.tags === 'string' && read.tags?.length === 1
        ? tag.split(/\s+/)
        : tag,
    ),
    point: pointIn(read.coordinates) ?? pointIn(read.location),
    placeName: pointIn(read.location) ? undefined : read.location?.join(', '),
    details: createDetailNamer(readKeys)(loaded),
  };
}
