import {countryName} from '../countries';
import type {Entry, Group} from '../records/schemas';
import {hasTag} from '../tags';
import type {Corpus, Folded} from './corpus';
import {fold} from './fold';
import {locatorOf, opensWord, type Locator} from './locate';
import {foldCountry, type Months} from './names';
import {isSameTerm, type Term} from './terms';

/** The names that a word can mean, beside those that an entry holds. */
export type Names = {groups: readonly Group[]; months: Months};

/** -1 if the entry does not match. Else the term stands in its body no earlier than this. */
export type Finder = (folded: Folded, from: number) => number;

const datePartOf = (word: string, months: Months) =>
  /^\d{4}$/.test(word) ? word : months.get(word);

/** All the ways in which one term can match an entry. */
export class Matcher {
  private locate: Locator;
  private groups: readonly Group[];
  /** What a YYYY-MM-DD holds if it lies in the month or year that the term names. */
  private datePart?: string;

  constructor(
    readonly term: Term,
    {groups, months}: Names,
  ) {
    this.locate = locatorOf(term.text);
    this.groups = groups.filter(({name}) => opensWord(fold(name), this.locate));
    if (term.kind === 'word') this.datePart = datePartOf(term.text, months);
  }

  finderIn(corpus: Corpus): Finder {
    const {term, locate, datePart} = this;
    if (term.kind === 'tag')
      return ({body, entry}, from) => {
        const at = locate(body, from);
        return at >= 0 && hasTag(entry.body, term.text) ? at : -1;
      };

    const groupIds = this.groups.map((group): string | null => group.id);
    const isInPlace = corpus.oncePer('places', name => locate(name, 0) >= 0);
    const namesArea = corpus.oncePer('areas', name => opensWord(name, locate));
    const [opening, ...rest] = term.text.split(' ');
    const holdsOpening = corpus.vocabulary.lookUp(opening);
    return (text, from) => {
      const {body, title, place, area, entry} = text;
      const holds = holdsOpening(text);
      if (holds && !rest.length) return from;
      if (holds !== false) {
        const at = from < body.length ? locate(body, from) : -1;
        if (at >= 0) return at;
        if (isInPlace(place) || locate(title, 0) >= 0) return body.length;
      }
      const matches =
        namesArea(area) ||
        (groupIds.length > 0 && groupIds.includes(entry.groupId)) ||
        (datePart !== undefined && entry.localDate.includes(datePart));
      return matches ? body.length : -1;
    };
  }

  /** Whether the other matches all that this does, and no later in a body. */
  narrows({term: wider}: Matcher) {
    return (
      isSameTerm(this.term, wider) ||
      (wider.kind !== 'tag' &&
        !this.datePart &&
        this.term.text.startsWith(wider.text))
    );
  }

  /** The names by which an entry matches, if its own words and place do not. */
  explain(entry: Entry, nameMonth: (date: string) => string) {
    const {title, body, placeName, city, countryCode, localDate} = entry;
    const {locate, datePart} = this;
    const isWritten = [title, placeName, body].some(
      text => text && locate(fold(text), 0) >= 0,
    );
    if (isWritten) return [];
    return [
      city && opensWord(fold(city), locate) && city,
      countryCode &&
        opensWord(foldCountry(countryCode), locate) &&
        countryName(countryCode),
      this.groups.find(({id}) => id === entry.groupId)?.name,
      datePart && localDate.includes(datePart) && nameMonth(localDate),
    ].filter(Boolean) as string[];
  }
}
