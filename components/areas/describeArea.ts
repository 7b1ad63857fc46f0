import {formats} from '@/services/formats';

export const describeWidth = (sideKm: number) =>
  `${formats.distance((sideKm < 10 ? sideKm : Math.round(sideKm)) * 1000)} across`;
