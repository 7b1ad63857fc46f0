import {openDocument, type Document} from './document';
import type {Job} from '../transfer/job';
import {TRANSFER_LIMITS} from '../transfer/limits';
import type {Member} from '../transfer/member';
import {checkLimit} from '../transfer/unreadable';

/**
 * If a document's start suggests too many entries, counts them first by a text
 * that each has once. That refuses it many times sooner than reading them would.
 */
export async function countAhead(
  member: Member,
  {head}: Document,
  mark: string,
  job: Job,
) {
  const countIn = (text: string) => text.split(mark).length - 1;
  if ((countIn(head) * member.size) / head.length <= TRANSFER_LIMITS.entries)
    return;

  const {texts} = await openDocument(member, {
    ...job,
    advance: () => job.advance(0),
  });
  let count = 0;
  let overlap = '';
  for await (const text of texts) {
    checkLimit('entries', (count += countIn(overlap + text)));
    overlap = text.slice(1 - mark.length);
  }
}
