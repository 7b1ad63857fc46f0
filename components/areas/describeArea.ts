import {formats} from '@/services/formats';

export const describeWidth = (sideKm: number) =>
  `${formats.distance((sideKm < 10 ? sideKm : Math.round(sideKm)) * 1000)} across`;

export const describeBytes = (bytes: number) =>
  `${formats.number(Math.max(0.1, bytes / 2 ** 20))} MB`;
