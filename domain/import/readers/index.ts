import type {Reader} from '../reader';
import {archive} from './archive';
import {daylioBackup} from './daylioBackup';
import {daylioCsv} from './daylioCsv';
import {dayOne} from './dayOne';
import {gpx} from './gpx';
import {journey} from './journey';
import {notes} from './notes';
import {polarsteps} from './polarsteps';
import {strava} from './strava';
import {timeline} from './timeline';

/** The first that recognises a document reads it. */
export const READERS: Reader[] = [
  archive,
  dayOne,
  journey,
  polarsteps,
  timeline,
  daylioBackup,
  daylioCsv,
  strava,
  gpx,
  notes,
];
