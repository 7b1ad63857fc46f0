import {router} from 'expo-router';

import Banner from '@/components/common/Banner';
import Button from '@/components/common/Button';
import IconButton from '@/components/common/IconButton';
import Panel from '@/components/common/Panel';
import Row from '@/components/common/Row';
import Section from '@/components/common/Section';
import {dotted} from '@/components/entry/describeEntry';
import {inZone} from '@/domain/dates';
import {deviceZone} from '@/services/device';
import {formats} from '@/services/formats';
import type {PastImport} from '@/services/import/history';
import {chooseFile} from '@/services/import/importFlow';
import {currentAccount} from '@/store/accountStore';

import {EXPORT_LOOKS} from './exportLooks';

type Props = {
  failure?: string;
  /** The picker is open, or is still copying a large file. */
  choosing: boolean;
  history: PastImport[];
  onUndo(past: PastImport): void;
};

const describePast = ({importedAt, imported}: PastImport) =>
  dotted(
    formats.shortDate(inZone(importedAt, deviceZone()).localDate),
    imported === null
      ? 'Interrupted. Choose the file again to finish.'
      : imported
        ? formats.entries(imported)
        : 'Photos and videos',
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
        detail="From Day One, Journey, Polarsteps, a GPX track or an Inkmile archive. You see a preview first."
      >
        <Button
          label="Choose a file"
          busy={choosing}
          onPress={() => chooseFile(currentAccount())}
        />
      </Panel>

      <Section label="Take them away">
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

      <Section
        label="Which file to choose"
        note="Choose the ZIP as it came, so that its photos and videos come too. Importing a file twice makes no duplicates."
      >
        <Row
          label="Day One"
          detail="Export your journals as JSON, with media."
        />
        <Row label="Journey" detail="Export your entries as a ZIP." />
        <Row
          label="Polarsteps"
          detail="Download a copy of your data from your account settings."
        />
      </Section>
    </>
  );
}
