import {countLeading} from '../../binarySearch';

/** Of spans that are sorted by their start, the one that holds an instant. */
export function findSpan<S extends {start: number; end: number}>(
  spans: readonly S[],
  instant: number,
) {
  const begun = countLeading(spans.length, at => spans[at].start <= instant);
  return begun && instant <= spans[begun - 1].end
    ? spans[begun - 1]
    : undefined;
}
