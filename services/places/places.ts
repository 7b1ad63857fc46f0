import type {FoundPlace, Place} from '@/domain/places/place';
import type {Point} from '@/domain/records';
import {services} from '@/services/services';

const SEARCH_PATIENCE_MS = 10_000;

/** An answer for each point, in order. Nothing but coordinates is sent. */
export const lookUpPlaces = (points: Point[], withinMs?: number) =>
  services().call<(Place | null)[]>(
    'lookUpPlaces',
    {points: points.map(({lat, lng}) => ({lat, lng}))},
    withinMs,
  );

/** Whole degrees are enough to choose between namesakes. */
export const searchPlaces = (query: string, {lat, lng}: Point) =>
  services().call<FoundPlace[]>(
    'searchPlaces',
    {query, near: {lat: Math.round(lat), lng: Math.round(lng)}},
    SEARCH_PATIENCE_MS,
  );
