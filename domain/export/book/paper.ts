import {clamp} from '../../clamp';
import type {Size} from '../../map/camera';

/** In points, 72 to the inch. */
export type Paper = {width: number; height: number; margin: number};

/** The layout counts in units of `scale` points, so that type grows with the paper. */
export const PAPERS = {
  a5: {label: 'A5', width: 420, height: 595, margin: 35, scale: 1},
  a4: {label: 'A4', width: 595, height: 842, margin: 52, scale: 1.25},
  letter: {label: 'Letter', width: 612, height: 792, margin: 54, scale: 1.2},
};

export type PaperName = keyof typeof PAPERS;
export type BookPaper = (typeof PAPERS)[PaperName];

export type Type = {size: number; line: number; above: number};

/** The styles and the estimates of height are both made from these. */
export const TYPE = {
  chapter: {size: 28, line: 34, above: 0},
  date: {size: 7, line: 11, above: 0},
  title: {size: 17, line: 20, above: 2},
  facts: {size: 7.5, line: 11, above: 3},
  words: {size: 10, line: 15, above: 8},
} satisfies Record<string, Type>;

export const SPACE = {
  runningHead: 24,
  underChapter: 20,
  betweenEntries: 28,
  abovePictures: 10,
  betweenPictures: 4,
  /** Left free at the foot of each page, for a font that is wider than expected. */
  spare: 15,
};

/** What a page has for entries, in units. */
export const columnOf = ({width, height, margin, scale}: BookPaper) => ({
  width: (width - 2 * margin) / scale,
  height: (height - 2 * margin) / scale - SPACE.runningHead - SPACE.spare,
});

/** As shares of the paper's width and height. */
export const COVER = {border: 0.05, pictureHeight: 0.64};

const SHARP_PIXELS_PER_POINT = 200 / 72;

/** A photo is cropped to the cover only as far as it stays sharp, so a wide one stands lower. */
export function coverPictureOf(paper: Size, photo?: Size): Size {
  const width = paper.width * (1 - 2 * COVER.border);
  const sharpHeight =
    photo?.width && photo.height
      ? photo.height / Math.min(SHARP_PIXELS_PER_POINT, photo.width / width)
      : Infinity;
  return {
    width,
    height: Math.min(paper.height * COVER.pictureHeight, sharpHeight),
  };
}

export const LONGEST_TITLE = 60;

/** The size of the cover's title, as a share of the paper's width. */
export const coverTitleSize = (title: string) =>
  clamp(1.3 / title.length, 0.045, 0.125);
