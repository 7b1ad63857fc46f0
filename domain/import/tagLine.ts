import {fold} from '../search/fold';
import {tagsOf, toTag} from '../tags';

const PLAIN_WORD = /^[a-z]+$/i;

/** One with no letter, such as 2019, is no tag of ours, but search still finds it. */
const hashtagOf = (name: string) =>
  (!PLAIN_WORD.test(name) && toTag(name)) ||
  `#${name.trim().replace(/^#/, '')}`;

/** A source's tags as ours, but for those that the text has already. */
export function tagLine(names: readonly string[], body: string) {
  if (!names.length) return '';
  const written = new Set(tagsOf(body).map(tag => fold(tag)));
  return [...new Set(names.map(hashtagOf))]
    .filter(tag => tag !== '#' && !(written.size && written.has(fold(tag))))
    .join(' ');
}
