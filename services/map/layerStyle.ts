import type {ExpressionSpecification as Expression} from '@maplibre/maplibre-gl-style-spec';

import type {Scheme} from '@/constants/theme';
import {TINTS} from '@/domain/map/features';

import {MARKERS, tintOf} from './markers';

export const BOLD = ['DIN Pro Bold', 'Arial Unicode MS Bold'];

// The layer shrinks the image, since an iOS release ignores an image's own scale.
export const marker = (size = 1) => ({
  'icon-allow-overlap': true,
  'icon-size': size / MARKERS.density,
});

export const tints = (scheme: Scheme) =>
  TINTS.map(mood => tintOf(mood, scheme));

/** The first of the values whose test holds, or else the last. */
export const firstOf = (
  values: string[],
  test: (index: number) => Expression,
) =>
  [
    'case',
    ...values.slice(0, -1).flatMap((value, index) => [test(index), value]),
    values[values.length - 1],
  ] as Expression;

export const byTint = (values: string[]) =>
  firstOf(values, index => ['==', ['get', 'tint'], index]);

export const tintColor = (scheme: Scheme) =>
  byTint(tints(scheme).map(({color}) => color));

export const tintImage = (shape: string, scheme: Scheme) =>
  byTint(tints(scheme).map(({name}) => `${shape}-${name}`));
