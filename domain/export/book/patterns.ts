import {SPACE} from './paper';
import {sumBy} from '../../lists';

/** Pictures are known here by their aspects alone. One, or two above each other. */
type Stack = number[];

/** Its width is `aspect` times its height, and `gaps` more. */
type Row = {stacks: Stack[]; aspect: number; gaps: number};

export type Frame = {x: number; y: number; width: number; height: number};

const GAP = SPACE.betweenPictures;
const MAX_IN_A_ROW = 4;

const aspectOf = (stack: Stack) => 1 / sumBy(stack, aspect => 1 / aspect);

const toRow = (stacks: Stack[]): Row => ({
  stacks,
  aspect: sumBy(stacks, aspectOf),
  gaps: GAP * (sumBy(stacks, one => 1 - (one.length - 1) * aspectOf(one)) - 1),
});

/** Each way of cutting the items into runs of up to `longest`, in their order. */
function divide<T>(items: readonly T[], longest: number): T[][][] {
  if (!items.length) return [[]];
  return items
    .slice(0, longest)
    .flatMap((_, last) =>
      divide(items.slice(last + 1), longest).map(rest => [
        items.slice(0, last + 1),
        ...rest,
      ]),
    );
}

function frameRows(rows: Row[], rowWidth: number) {
  const frames: Frame[] = [];
  let top = 0;
  for (const {stacks, aspect, gaps} of rows) {
    const rowHeight = (rowWidth - gaps) / aspect;
    let x = 0;
    for (const stack of stacks) {
      const width = aspectOf(stack) * (rowHeight - (stack.length - 1) * GAP);
      let y = top;
      for (const own of stack) {
        frames.push({x, y, width, height: width / own});
        y += width / own + GAP;
      }
      x += width + GAP;
    }
    top += rowHeight + GAP;
  }
  return frames;
}

/** Each way in which the pictures fill rows of one width, uncropped and in order. */
export const listPatterns = (aspects: readonly number[]) =>
  divide(aspects, 2)
    .flatMap(stacks => divide(stacks, MAX_IN_A_ROW))
    // A stack that is alone in its row would be two rows over again.
    .filter(rows => rows.every(row => row.length > 1 || row[0].length === 1))
    .map(stacks => {
      const rows = stacks.map(toRow);
      const tallness = sumBy(rows, ({aspect}) => 1 / aspect);
      const gaps = sumBy(rows, row => GAP - row.gaps / row.aspect) - GAP;
      return {
        tallness,
        widthAt: (height: number) => (height - gaps) / tallness,
        framesAt: (width: number) => frameRows(rows, width),
      };
    });
