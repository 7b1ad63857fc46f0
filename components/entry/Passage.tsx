import {Fragment} from 'react';

import {passageOf} from '@/domain/search/passage';
import type {Term} from '@/domain/search/terms';
import {excerpt} from '@/domain/text';

import Mark from './Mark';
import {markTags} from './markTags';

/** What a card shows of a text: its start, or the part with a search's words. */
export const cutPassage = (
  text: string,
  terms: readonly Term[] = [],
  lines = 1,
) =>
  (terms.length ? passageOf(text, terms, lines) : null) ?? [
    {text: excerpt(text), marked: false},
  ];

type Props = {
  pieces: ReturnType<typeof cutPassage>;
  /** It is from a body, which alone has tags. */
  tagged?: boolean;
};

export default function Passage({pieces, tagged}: Props) {
  return pieces.map((piece, index) =>
    piece.marked ? (
      <Mark key={index}>{piece.text}</Mark>
    ) : (
      <Fragment key={index}>
        {tagged ? markTags(piece.text) : piece.text}
      </Fragment>
    ),
  );
}
