import {Text, View} from 'react-native';

import Button from '@/components/common/Button';
import Panel from '@/components/common/Panel';
import {dotted} from '@/components/entry/describeEntry';
import {MB} from '@/domain/transfer/limits';
import {shareExport} from '@/services/export/exportFlow';
import type {Exported} from '@/services/export/exportStage';
import {formats} from '@/services/formats';
import {goBack} from '@/services/navigation';
import {currentAccount} from '@/store/accountStore';
import {reportFailure} from '@/store/noticeStore';

import {EXPORT_LOOKS} from './exportLooks';
import Omissions from './Omissions';

type Props = {exported: Exported; shared: boolean};

export default function ExportReady({exported, shared}: Props) {
  const {kind, name, bytes, entries, omissions} = exported;
  const megabytes = formats.number(Math.max(0.1, bytes / MB));
  return (
    <>
      <Panel
        icon="check"
        title={EXPORT_LOOKS[kind].ready}
        detail={dotted(formats.entries(entries), `${megabytes} MB`)}
      >
        <Text className="text-label text-ink">
          Save {name} somewhere safe. Inkmile removes its own copy when you
          leave this screen.
        </Text>
      </Panel>
      <Omissions label="Not included" omissions={omissions} />
      <View className="grow justify-end gap-3">
        <Button
          look={shared ? 'plain' : 'main'}
          icon="export-variant"
          label="Save or share"
          onPress={() =>
            shareExport(currentAccount()).catch(
              reportFailure('The file was not shared.'),
            )
          }
        />
        {shared && <Button label="Done" onPress={goBack} />}
      </View>
    </>
  );
}
