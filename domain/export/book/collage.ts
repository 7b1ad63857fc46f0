import {listPatterns, type Frame} from './patterns';
import type {Size} from '../../map/camera';
import type {Attachment} from '../../records/schemas';

export type Picture = {
  /** Without one, it is the map of the entry's walk, which comes last. */
  attachment?: Attachment;
  aspect: number;
  /** In units. Any taller, and a small file would look blurred. */
  tallest: number;
};

export type PlacedPicture = Frame & Pick<Picture, 'attachment'>;

export type Collage = Size & {pictures: PlacedPicture[]};

/** A walk's map takes whichever shape suits the photos. */
const WALK_ASPECTS = [1.5, 1, 0.75, 2.2, 3];
/** A picture with a shorter side is hard to enjoy, and a map hard to read. */
const MIN_SIDE = {photo: 80, walk: 105};
/** A video has only a small first frame, which should not lead. */
const VIDEO_WEIGHT = 0.3;
/** Rows that fill the column are worth so much more than larger ones that do not. */
const FULL_WIDTH_BONUS = 1.15;
/** Between equals the first pattern stays, which leads with its largest picture. */
const CLEARLY_BETTER = 1.001;
/** A pair takes two rows if, side by side, it would leave a gap this tall for the column's width. */
const GAP_UNDER_A_PAIR = 0.45;
const TRIAL_WIDTH = 350;

/** Layouts are rated by their pictures' sides and not areas, so that none dwarfs the others. */
function listOptions(pictures: readonly Picture[]) {
  const aspects = pictures.map(({aspect}) => aspect);
  const shapes = pictures[pictures.length - 1].attachment
    ? [aspects]
    : WALK_ASPECTS.map(aspect => [...aspects.slice(0, -1), aspect]);
  return shapes.flatMap(listPatterns).map(pattern => {
    let [sides, minWidth] = [0, 0];
    pattern.framesAt(TRIAL_WIDTH).forEach(({width, height}, at) => {
      const kind = pictures[at].attachment?.kind;
      const least = kind ? MIN_SIDE.photo : MIN_SIDE.walk;
      const side = Math.max(0.1, Math.min(width, height));
      sides +=
        Math.sqrt(width * height) * (kind === 'video' ? VIDEO_WEIGHT : 1);
      minWidth = Math.max(minWidth, (TRIAL_WIDTH * least) / side);
    });
    return {...pattern, sides, minWidth};
  });
}

type Option = ReturnType<typeof listOptions>[number];

function chooseOption(options: Option[], room: Size) {
  let best = {option: options[0], width: room.width, rating: 0};
  for (const option of options) {
    const width = Math.min(room.width, option.widthAt(room.height));
    const rating =
      option.sides *
      width *
      Math.min(1, width / option.minWidth) *
      Math.sqrt(option.tallness * width) *
      (width < room.width ? width / room.width : FULL_WIDTH_BONUS);
    if (rating > best.rating * CLEARLY_BETTER) best = {option, width, rating};
  }
  return best;
}

function toCollage(pictures: readonly Picture[], frames: Frame[]): Collage {
  const {x, y, width, height} = frames[frames.length - 1];
  return {
    width: x + width,
    height: y + height,
    pictures: frames.map((frame, at) => ({
      ...frame,
      attachment: pictures[at].attachment,
    })),
  };
}

function arrangeBest(
  pictures: readonly Picture[],
  options: Option[],
  room: Size,
) {
  const {option, width} = chooseOption(options, room);
  const sharpness = Math.max(
    ...option
      .framesAt(width)
      .map(({height}, at) => pictures[at].tallest / height),
  );
  return toCollage(pictures, option.framesAt(width * Math.min(1, sharpness)));
}

/** Makes the most of the room with some pictures. A book's pictures have few shapes, so it remembers them. */
export function createArranger() {
  const known = new Map<string, Option[]>();

  return (pictures: readonly Picture[], room: Size) => {
    const shapes = pictures
      .map(one => `${one.attachment?.kind}${one.aspect}`)
      .join();
    if (!known.has(shapes)) known.set(shapes, listOptions(pictures));
    const options = known.get(shapes)!;
    const collage = arrangeBest(pictures, options, room);
    const isLowPair =
      pictures.length === 2 &&
      room.height - collage.height >
        Math.max(collage.height, GAP_UNDER_A_PAIR * room.width);
    // The first option gives each picture a row of its own.
    return isLowPair ? arrangeBest(pictures, [options[0]], room) : collage;
  };
}

export type Arrange = ReturnType<typeof createArranger>;
