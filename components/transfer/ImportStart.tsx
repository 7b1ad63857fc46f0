import {router} from 'expo-router';

import Banner from '@/components/common/Banner';
import Button from '@/components/common/Button';
import IconButton from '@/components/common/IconButton';
import Panel from '@/components/common/Panel';
import Row from '@/components/common/Row';
import Section from '@/components/common/Section';
import {inZone} from '@/domain/dates';
import {joinWithDots} from '@/domain/text';
import {deviceZone} from '@/services/device';
import {formats} from '@/services/formats';
import type {PastImport} from '@/services/import/history';
import {chooseFile} from '@/services/import/importFlow';
import {currentAccount} from '@/store/accountStore';

import {EXPORT_LOOKS} from './exportLooks';
import FileGuide from './FileGuide';

type Props = {
  failure?: string;
  /** The picker is open, or is still copying a large file. */
  choosing: boolean;
  history: PastImport[];
  onUndo(past: PastImport): void;
};

const describePast = ({importedAt, imported}: PastImport) =>
  joinWithDots(
    formats.shortDate(inZone(importedAt, deviceZone()).localDate),
    imported === null
      ? 'Interrupted. Choose the file again to finish.'
      : imported
        ? formats.entries(imported)
        : 'Added to existing entries',
  );

export default function ImportStart({
  failure,
  choosing,
  history,
  onUndo,
}: Props) {
  return (
    <>
      {failure && <Banner alert message={failure} />}
      <Panel
        icon="tray-arrow-down"
        title="Bring your years"
        detail="From Day One, Polarsteps, Google Timeline, an Inkmile archive and more. You see a preview first."
      >
        <Button
          label="Choose a file"
          busy={choosing}
          onPress={() => chooseFile(currentAccount())}
        />
        <FileGuide />
      </Panel>

      {history.length > 0 && (
        <Section label="Earlier imports">
          {history.map(past => (
            <Row
              key={past.importedAt}
              label={past.fileName}
              detail={describePast(past)}
            >
              <IconButton
                icon="undo"
                tone="accent"
                label={`Undo the import of ${past.fileName}`}
                onPress={() => onUndo(past)}
              />
            </Row>
          ))}
        </Section>
      )}

      <Section label="Export">
        {Object.entries(EXPORT_LOOKS).map(([as, {icon, offer, contents}]) => (
          <Row
            key={as}
            icon={icon}
            label={offer}
            detail={contents}
            onPress={() =>
              router.navigate({pathname: '/settings/export', params: {as}})
            }
          />
        ))}
      </Section>
    </>
  );
}
