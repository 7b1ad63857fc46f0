import {useMemo} from 'react';

import Row from '@/components/common/Row';
import Section from '@/components/common/Section';
import {hasPlace} from '@/domain/entry';
import {useTimeline} from '@/hooks/timeline/useTimeline';
import {formats} from '@/services/formats';
import {showSearch} from '@/store/searchStore';

/** Leads to the diary's entries that have no pin, if there are any. */
export default function NeedsPlaceLink() {
  const timeline = useTimeline();
  const count = useMemo(
    () => timeline.filter(entry => !hasPlace(entry)).length,
    [timeline],
  );
  if (!count) return null;
  return (
    <Section>
      <Row
        icon="map-marker-off-outline"
        label={formats.count(
          count,
          'entry needs a place',
          'entries need a place',
        )}
        detail={
          count > 1
            ? 'Select any number, and put them on the map together.'
            : undefined
        }
        onPress={() => showSearch({noPlace: true})}
      />
    </Section>
  );
}
