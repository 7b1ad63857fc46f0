import type {Folded} from './corpus';

/** A shorter term is in so many words that reading the texts is quicker. */
const SHORTEST_TERM = 4;

/**
 * The distinct words of the texts that it has read, with the texts that hold
 * each. It only ever rules texts out, so it need not be complete, and an edited
 * entry is simply a text that it has not read.
 */
export class Vocabulary {
  private holders = new Map<string, number[]>();
  private textsRead = 0;
  private joined = ' ';
  private unjoined: string[] = [];

  /** Each between spaces, with whatever punctuation clung to it. */
  get words() {
    if (this.unjoined.length)
      this.joined += `${this.unjoined.splice(0).join(' ')} `;
    return this.joined;
  }

  read(text: Folded) {
    if (text.number) return;
    const number = (text.number = ++this.textsRead);
    this.addWords(text.body, number);
    this.addWords(text.title, number);
    this.addWords(text.place.name, number);
    this.addWords(text.place.area, number);
  }

  /** A test for the texts whose words and place are known not to hold the term. */
  rulesOut(term: string): (text: Folded) => boolean {
    const [longest] = term.split(' ').sort((a, b) => b.length - a.length);
    const known = longest.length < SHORTEST_TERM ? 0 : this.textsRead;
    const holds = new Uint8Array(known + 1);
    // It stands for every unread text.
    holds[0] = 1;
    const words = known ? this.words : '';
    for (let at = 0; (at = words.indexOf(longest, at)) >= 0;) {
      const start = words.lastIndexOf(' ', at) + 1;
      at = words.indexOf(' ', at);
      for (const number of this.holders.get(words.slice(start, at)) ?? [])
        holds[number] = 1;
    }
    return ({number}) => number <= known && !holds[number];
  }

  private addWords(text: string, number: number) {
    for (const word of text.split(' ')) {
      const holders = this.holders.get(word);
      if (!holders) {
        this.holders.set(word, [number]);
        this.unjoined.push(word);
      } else if (holders[holders.length - 1] !== number) holders.push(number);
    }
  }
}
