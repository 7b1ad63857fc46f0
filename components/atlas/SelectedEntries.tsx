import {useMemo} from 'react';

import EmptyState from '@/components/common/EmptyState';
import ReadLink from '@/components/story/ReadLink';
import EntryList from '@/components/timeline/EntryList';
import type {Atlas} from '@/domain/atlas/atlas';
import {selectedEntries, type Selection} from '@/domain/atlas/selection';
import {useTimeline} from '@/hooks/timeline/useTimeline';

import {describeSelection} from './describeAtlas';

type Props = {atlas: Atlas; selection: Selection};

export default function SelectedEntries({
  atlas,
  selection: {period, facet, key},
}: Props) {
  const timeline = useTimeline();
  const entries = useMemo(
    () => selectedEntries(atlas, timeline, {period, facet, key}),
    [atlas, timeline, period, facet, key],
  );
  return (
    <EntryList
      entries={entries}
      actions={
        <ReadLink
          title={describeSelection(atlas, {period, facet, key})}
          entries={entries}
        />
      }
      empty={
        <EmptyState
          icon="book-open-blank-variant-outline"
          title="No entries here yet"
          hint={
            facet === 'kind'
              ? 'Choose Stay or Walk as you write, and its nights or its length count here.'
              : 'Go back, and choose another row or year.'
          }
        />
      }
    />
  );
}
