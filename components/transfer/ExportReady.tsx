import {Text} from 'react-native';

import Button from '@/components/common/Button';
import PageActions from '@/components/common/PageActions';
import Panel from '@/components/common/Panel';
import {sumBy} from '@/domain/lists';
import {joinWithDots} from '@/domain/text';
import {shareExport} from '@/services/export/exportFlow';
import type {Exported} from '@/services/export/exportStage';
import {formats} from '@/services/formats';
import {goBack} from '@/services/navigation';
import {currentAccount} from '@/store/accountStore';
import {reportFailure} from '@/store/noticeStore';

import {EXPORT_LOOKS} from './exportLooks';
import Omissions from './Omissions';

type Props = {exported: Exported; shared: string[]};

export default function ExportReady({exported, shared}: Props) {
  const {kind, files, entries, omissions} = exported;
  const bytes = sumBy(files, file => file.bytes);
  const several = files.length > 1;
  const next = files.find(({name}) => !shared.includes(name));
  return (
    <>
      <Panel
        icon="check"
        title={EXPORT_LOOKS[kind].ready}
        detail={joinWithDots(
          formats.entries(entries),
          formats.megabytes(bytes),
        )}
      >
        <Text className="text-label text-ink">
          Save {several ? `each of its ${files.length} volumes` : files[0].name}{' '}
          somewhere safe. Inkmile removes its own copy when you leave this
          screen.
        </Text>
      </Panel>
      <Omissions label="Not included" omissions={omissions} />
      <PageActions>
        {files.map(({name}, at) => (
          <Button
            key={name}
            look={name === next?.name ? 'main' : 'plain'}
            icon={several && shared.includes(name) ? 'check' : 'export-variant'}
            label={`Save or share${several ? ` volume ${at + 1}` : ''}`}
            onPress={() =>
              shareExport(currentAccount(), name).catch(
                reportFailure('The file was not shared.'),
              )
            }
          />
        ))}
        {!next && <Button label="Done" onPress={goBack} />}
      </PageActions>
    </>
  );
}
