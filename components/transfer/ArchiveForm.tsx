import type {ReactNode} from 'react';
import {Text} from 'react-native';

import Banner from '@/components/common/Banner';
import Button from '@/components/common/Button';
import PageActions from '@/components/common/PageActions';
import Panel from '@/components/common/Panel';
import Section from '@/components/common/Section';
import type {EntrySet} from '@/domain/entrySet';
import {useEntrySet} from '@/hooks/timeline/useEntrySet';
import {makeArchive} from '@/services/export/makeArchive';
import {currentAccount} from '@/store/accountStore';
import {usePresenceStore} from '@/store/presenceStore';

import {EXPORT_LOOKS, NO_PASSWORD} from './exportLooks';

type Props = {
  set: EntrySet;
  /** Offers other entries. */
  scopeRow: ReactNode;
};

export default function ArchiveForm({set, scopeRow}: Props) {
  const online = usePresenceStore(state => state.online);
  const chosen = useEntrySet(set);
  const {icon, label, contents} = EXPORT_LOOKS.zip;
  return (
    <>
      <Panel icon={icon} title={label} detail={contents}>
        <Text className="text-label text-ink">
          It imports back into Inkmile whole, and holds Markdown to read and
          GeoJSON for other maps.
        </Text>
      </Panel>
      <Section label="Entries" note={NO_PASSWORD}>
        {scopeRow}
      </Section>
      {!online && (
        <Banner
          icon="cloud-off-outline"
          message="You're offline. Photos and videos that are not on this device will be left out, and listed."
        />
      )}
      <PageActions>
        <Button
          label="Make the archive"
          disabled={!chosen.entries.length}
          onPress={() => makeArchive(currentAccount(), set, chosen)}
        />
      </PageActions>
    </>
  );
}
