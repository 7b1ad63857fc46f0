import {useLocalSearchParams} from 'expo-router';
import {useState} from 'react';
import {View} from 'react-native';
import {useShallow} from 'zustand/react/shallow';

import Row from '@/components/common/Row';
import SectionLabel from '@/components/common/SectionLabel';
import {describeInstant} from '@/components/sync/describeInstant';
import {LIMITS} from '@/domain/limits';
import {useToday} from '@/hooks/common/useToday';
import {dismissConflicts, useDiaryStore} from '@/store/diaryStore';

import {deleteEarlierVersion, restoreEarlierVersion} from './versionActions';
import VersionSheet from './VersionSheet';

const REASONS = {
  conflict: 'Kept when two devices changed this entry',
  deleted: 'As it was when it was deleted',
  replaced: 'From before a restore, or from an archive',
  edited: `Before words or a route were removed. Kept for ${LIMITS.recentlyDeletedDays} days`,
};

export default function EarlierVersions({entryId}: {entryId: string}) {
  const versions = useDiaryStore(
    useShallow(state =>
      state.versions.filter(({entry}) => entry.id === entryId),
    ),
  );
  const today = useToday();
  // A conflict's Review names the version to show.
  const {version} = useLocalSearchParams<{version?: string}>();
  const [openId, setOpenId] = useState(version);
  const open = versions.find(({id}) => id === openId);
  if (!versions.length) return null;

  return (
    <View>
      <SectionLabel>Earlier versions</SectionLabel>
      {versions.map(({id, reason, entry}) => (
        <Row
          key={id}
          icon="history"
          label={`Saved ${describeInstant(entry.updatedAt, today)}`}
          detail={REASONS[reason]}
          onPress={() => {
            setOpenId(id);
            dismissConflicts(entryId);
          }}
        />
      ))}
      {open && (
        <VersionSheet
          title="Earlier version"
          entry={open.entry}
          onRestore={() => restoreEarlierVersion(open)}
          onDelete={() => deleteEarlierVersion(open)}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </View>
  );
}
