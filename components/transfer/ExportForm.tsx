import {useState} from 'react';
import {Text, View} from 'react-native';

import Banner from '@/components/common/Banner';
import Button from '@/components/common/Button';
import EmptyState from '@/components/common/EmptyState';
import Loading from '@/components/common/Loading';
import Panel from '@/components/common/Panel';
import Row from '@/components/common/Row';
import Section from '@/components/common/Section';
import Segmented from '@/components/common/Segmented';
import NothingInDiary from '@/components/sync/NothingInDiary';
import {TOO_MANY_FOR_A_BOOK} from '@/domain/export/book/composeBook';
import {TRANSFER_LIMITS} from '@/domain/transfer/limits';
import {useDiaryIsLoading} from '@/hooks/timeline/useTimeline';
import type {ExportChoice} from '@/hooks/transfer/useExport';
import {formats} from '@/services/formats';
import {usePresenceStore} from '@/store/presenceStore';

import {EXPORT_LOOKS} from './exportLooks';
import ScopeSheet from './ScopeSheet';

type Props = {choice: ExportChoice; failure?: string};

export default function ExportForm({choice, failure}: Props) {
  const [choosing, setChoosing] = useState(false);
  const online = usePresenceStore(state => state.online);
  const {kind, count} = choice;
  const {icon, label, contents, about, action} = EXPORT_LOOKS[kind];
  const tooMany = kind === 'pdf' && count > TRANSFER_LIMITS.bookEntries;

  if (useDiaryIsLoading()) return <Loading />;
  if (!choice.offered.years.length)
    return (
      <NothingInDiary>
        <EmptyState
          icon={icon}
          title="Nothing to export yet"
          hint="Write or import an entry, and come back."
        />
      </NothingInDiary>
    );

  return (
    <>
      {failure && <Banner alert message={failure} />}
      <Segmented<typeof kind>
        onWash
        label="Export as"
        looks={EXPORT_LOOKS}
        value={kind}
        onChange={choice.setKind}
      />
      <Panel icon={icon} title={label} detail={contents}>
        <Text className="text-label text-ink">{about}</Text>
      </Panel>
      <Section
        label="Entries"
        note="The file is made on this device. It has no password, so choose with care where it goes."
      >
        <Row
          icon="filter-variant"
          label={choice.label}
          value={formats.entries(count)}
          onPress={() => setChoosing(true)}
        />
      </Section>
      {tooMany && <Banner alert message={TOO_MANY_FOR_A_BOOK} />}
      {!online && (
        <Banner
          icon="cloud-off-outline"
          message="You're offline. Photos and videos that are not on this device will be left out, and listed."
        />
      )}
      <View className="grow justify-end">
        <Button
          label={action}
          disabled={!count || tooMany}
          onPress={choice.start}
        />
      </View>
      {choosing && (
        <ScopeSheet {...choice} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
