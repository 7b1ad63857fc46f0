import {findHeader, readTable, type TableRow} from './csv';
import {createDetailNamer} from './details';
import {isGpx, listEntries} from './gpx';
import {parseGpx} from './gpxShapes';
import {
  extensionOf,
  folderOf,
  nameOf,
  withoutExtension,
} from '../../transfer/paths';
import {readWholeText, type Document} from '../document';
import {mediaNamed} from '../found';
import type {Reader} from '../reader';

const COLUMNS = ['activity_name', 'filename'];
const TRACK = /(activities|routes)\/[^/]+$/i;

const detailsOf = createDetailNamer(
  [
    'filename',
    'media',
    ...['id', 'date', 'name', 'type', 'description', 'private_note'].map(
      key => `activity_${key}`,
    ),
  ],
  {'gear and statistics': /.*/},
);

/** The folder in which the export's files lie. */
const rootOf = (path: string) => ({path: path.replace(TRACK, '')});

function whyUnread({filename}: TableRow) {
  const format = extensionOf(filename.replace(/\.gz$/i, ''));
  if (!format) return 'The activity has no track.';
  return format === 'gpx'
    ? 'Missing from the file.'
    : `Its track is a ${format.toUpperCase()} file. Export that activity from Strava as GPX.`;
}

/** The list in activities.csv sorts before the tracks that it describes. */
export const strava: Reader = {
  source: 'Strava',
  extensions: ['csv', 'gpx'],
  recognises: (document, bundle) =>
    isGpx(document)
      ? TRACK.test(document.path) &&
        Boolean(bundle.beside(rootOf(document.path), 'activities'))
      : Boolean(findHeader(document.head, COLUMNS)),

  open(intake) {
    const {bundle} = intake;
    const activities = new Set<TableRow>();
    const byTrack = new Map<string, TableRow>();

    async function readList(document: Document) {
      for (const row of readTable(await readWholeText(document), COLUMNS)) {
        activities.add(row);
        byTrack.set(folderOf(document.path) + row.filename, row);
      }
    }

    async function readTrack({path, texts}: Document) {
      const row = byTrack.get(path) ?? {};
      activities.delete(row);
      const file = await parseGpx(texts);
      const [first] = file.shapes.filter(({tag}) => tag !== 'wpt');
      if (/^routes$/i.test(TRACK.exec(path)![1]))
        return intake.omit({
          kind: 'entry',
          name: `${first?.words.name ?? 'Route'} (routes/${nameOf(path)})`,
          cause: 'A planned route, and not a record of an outing.',
        });

      if (first)
        first.words = {
          ...first.words,
          name: row.activity_name || first.words.name,
          desc: row.activity_description || first.words.desc,
          cmt: row.activity_private_note || first.words.cmt,
          type: row.activity_type || first.words.type,
        };
      const media = (row.media?.match(/[^|]+/g) ?? []).map(name =>
        mediaNamed(name, bundle.beside(rootOf(path), withoutExtension(name))),
      );
      for (const read of listEntries(file, intake.deviceZone))
        intake.entry(path, () => {
          const {details = [], ...found} = read();
          return {
            ...found,
            media: media.splice(0),
            details: [...details, ...detailsOf(row)],
          };
        });
    }

    return {
      read: document =>
        isGpx(document) ? readTrack(document) : readList(document),

      finish() {
        for (const path of byTrack.keys()) bundle.use({path});
        for (const row of activities)
          intake.omit({
            kind: 'entry',
            name: `${row.activity_name} (${row.filename || row.activity_date})`,
            cause: whyUnread(row),
          });
      },
    };
  },
};
