import {MOODS, type Mood} from '../../records/schemas';

/** Daylio's five, best first. */
export const SCALE = [
  {name: 'rad', mood: 'excited'},
  {name: 'good', mood: 'happy'},
  {name: 'meh', mood: 'bored'},
  {name: 'bad', mood: 'sad'},
  {name: 'awful', mood: 'sad'},
] as const;

const SYNONYMS: Partial<Record<Mood, string>> = {
  excited: 'great amazing awesome super genial increíble',
  happy: 'fine glad cheerful laughing gut bien bom buono goed',
  grateful: 'thankful blessed',
  calm: 'relaxed peaceful rested content chill',
  tired: 'sleepy exhausted drained',
  anxious: 'stressed worried nervous scared',
  sad: 'fugly down depressed horrible terrible schlecht mal mauvais slecht',
  angry: 'annoyed frustrated irritated furious',
};

const GUESSES = new Map<string, Mood>([
  ...MOODS.flatMap(mood =>
    [mood, ...(SYNONYMS[mood]?.split(' ') ?? [])].map(
      word => [word, mood] as const,
    ),
  ),
  ...SCALE.map(({name, mood}) => [name, mood] as const),
]);

/** Only a start: the preview lets the diarist choose. */
export const guessMood = (name: string) =>
  GUESSES.get(name.toLowerCase()) ?? null;

/** Keeps the diarist's own word in the text. */
export const moodLine = (name: string) =>
  name && (/\p{L}$/u.test(name) ? `Feeling ${name}.` : `Mood: ${name}`);
