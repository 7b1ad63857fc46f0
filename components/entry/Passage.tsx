import {Fragment} from 'react';

import {passageOf} from '@/domain/search/passage';
import type {Term} from '@/domain/search/terms';
import {excerpt} from '@/domain/text';

import Mark from './Mark';
import {markTags} from './markTags';

type Props = {
  text: string;
  terms?: readonly Term[];
  lines?: number;
  /** It is from a body, which alone has tags. */
  tagged?: boolean;
};

/** What a card shows of a text: its start, or the part with a search's words. */
export default function Passage({text, terms, lines = 1, tagged}: Props) {
  const found = terms?.length ? passageOf(text, terms, lines) : null;
  return (found ?? [{text: excerpt(text), marked: false}]).map(
    (piece, index) =>
      piece.marked ? (
        <Mark key={index}>{piece.text}</Mark>
      ) : (
        <Fragment key={index}>
          {tagged ? markTags(piece.text) : piece.text}
        </Fragment>
      ),
  );
}
