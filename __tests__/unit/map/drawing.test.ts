import {
  createExpression,
  featureFilter,
  validateStyleMin,
} from '@maplibre/maplibre-gl-style-spec';
import {existsSync} from 'node:fs';

import {anEntry} from '@/__tests__/support/entries';
import {MOOD_LOOKS} from '@/constants/looks';
import {
  lineFeature,
  NO_FEATURES,
  pinFeature,
  TINTS,
} from '@/domain/map/features';
import {KINDS} from '@/domain/records/schemas';
import {SOURCE_IDS, sourcesFor} from '@/services/map/sources';

const source = (id, scheme = 'light') =>
  sourcesFor({[id]: NO_FEATURES}, scheme, [
    {entryId: 'pictured', image: 'harbour', uri: 'file:///harbour.jpg'},
  ])[0];

const evaluate = (expression, properties, accumulated?) =>
  createExpression(expression).value.evaluateWithoutErrorHandling(
    {zoom: 0, accumulated},
    {properties},
  );

const imagesFor = ({layers}, properties) =>
  layers
    .filter(({layout}) => layout?.['icon-image'])
    .filter(({filter}) => featureFilter(filter).filter({zoom: 0}, {properties}))
    .map(({layout}) => evaluate(layout['icon-image'], properties));

const propertiesOf = fields =>
  JSON.parse(pinFeature(anEntry(fields))).properties;

function ringOf(moods, scheme = 'light') {
  const entries = source('entries', scheme);
  const counts = Object.entries(entries.options.clusterProperties).map(
    ([name, [reduce, map]]) => [
      name,
      moods
        .map(mood => evaluate(map, propertiesOf({mood})))
        .reduce((sum, value) => evaluate(reduce, {[name]: value}, sum)),
    ],
  );
  return imagesFor(entries, {
    point_count: moods.length,
    ...Object.fromEntries(counts),
  });
}

describe.each(['light', 'dark'])('in the %s theme', scheme => {
  test('every source and layer is valid by the style spec', () => {
    const sources = SOURCE_IDS.map(id => source(id, scheme));
    const style = {
      version: 8,
      sources: Object.fromEntries(
        sources.map(({id, options}) => [
          id,
          {type: 'geojson', data: JSON.parse(NO_FEATURES), ...options},
        ]),
      ),
      layers: sources.flatMap(({id, layers}) =>
        layers.map(layer => ({...layer, source: id})),
      ),
    };
    expect(validateStyleMin(style)).toEqual([]);
  });

  test('each mood and kind has a pin of its own, made of images that exist', () => {
    const pins = TINTS.flatMap(mood =>
      KINDS.map(kind =>
        imagesFor(source('entries', scheme), propertiesOf({mood, kind})),
      ),
    );
    expect(new Set(pins.map(String)).size).toBe(TINTS.length * KINDS.length);
    const images = [...pins.flat(), ...ringOf(TINTS, scheme)];
    expect(
      images.filter(name => !existsSync(`assets/map/${name}.png`)),
    ).toEqual([]);
  });
});

test('an entry with a picture shows it, framed in its mood', () => {
  expect(
    imagesFor(source('entries'), propertiesOf({id: 'pictured', mood: 'calm'})),
  ).toEqual(['pin-calm', 'harbour', 'frame-calm', 'pin-calm']);
});

test("a cluster's ring gives each mood its share", () => {
  expect(ringOf(['calm', null, 'happy', 'calm'])).toEqual([
    ...Array(6).fill('arc-happy'),
    ...Array(12).fill('arc-calm'),
    ...Array(6).fill('arc-light'),
  ]);
});

test("a walk over the antimeridian is drawn the short way, in its mood's colour", () => {
  const segments = [
    [
      {lat: -16.8, lng: 179.99},
      {lat: -16.8, lng: -179.99},
    ],
  ];
  const {geometry, properties} = JSON.parse(
    lineFeature({segments, mood: 'proud'}),
  );
  expect(geometry.coordinates).toEqual([
    [
      [179.99, -16.8],
      [expect.closeTo(180.01), -16.8],
    ],
  ]);
  const {paint} = source('routes').layers.at(-1);
  expect(evaluate(paint['line-color'], properties)).toBe(
    MOOD_LOOKS.proud.color,
  );
});

test('the map engine is given none of the words of an entry', () => {
  expect(
    pinFeature(anEntry({title: 'secret', body: 'secret', placeName: 'secret'})),
  ).not.toContain('secret');
});
