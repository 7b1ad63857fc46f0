import {Unreadable} from '../../transfer/unreadable';
import {hasKey, readJson} from '../json';
import type {Reader} from '../reader';
import {findPins} from '../timeline/pins';
import {proposeEntries} from '../timeline/proposals';
import {addSegment, createHistory} from '../timeline/segments';

/** Android's, Takeout's, and the bare list of an iPhone. */
const LISTS = ['semanticSegments', 'timelineObjects', ''];

const count = (amount: number, thing: string) =>
  `${amount.toLocaleString('en')} ${thing}${amount === 1 ? '' : 's'}`;

/** Takeout has a document for each month, so nothing is proposed until all are read. */
export const timeline: Reader = {
  source: 'Google Timeline',
  extensions: ['json'],
  recognises: document =>
    hasKey(
      document,
      ...['semanticSegments', 'rawSignals', 'timelineObjects'],
      ...['topCandidate', 'timelinePath', 'latitudeE7'],
    ),

  open(intake) {
    const history = createHistory();
    let path = '';

    return {
      async read(document) {
        if (
          hasKey(document, 'locations') &&
          !hasKey(document, 'timelineObjects')
        )
          throw new Unreadable(
            'It holds only raw positions, and no visits. Choose the whole Takeout ZIP, or the Timeline that your phone exports.',
          );
        path = document.path;
        await readJson(document.texts, (item, key) => {
          if (LISTS.includes(key)) addSegment(history, item);
        });
      },

      async finish() {
        const {visits, innerVisits, journeys, unreadable} = history;
        visits.sort((a, b) => a.start - b.start);
        intake.omit({
          kind: 'note',
          name: `The rest of ${count(visits.length + innerVisits, 'visit')} and ${count(journeys, 'journey')}`,
          cause:
            'Only stays, first visits and long walks become entries. Nothing else of the history is kept.',
        });
        if (unreadable)
          intake.omit({
            kind: 'note',
            name: count(unreadable, 'segment'),
            cause: 'The time or the place cannot be read.',
          });
        for (const found of await proposeEntries(history, intake))
          intake.entry(path, () => found);
        (await findPins(history, intake)).forEach(intake.pin);
      },
    };
  },
};
