import {useMemo} from 'react';

import Button from '@/components/common/Button';
import PageActions from '@/components/common/PageActions';
import Panel from '@/components/common/Panel';
import EncryptionOffer from '@/components/encryption/EncryptionOffer';
import {LARGE_IMPORT} from '@/domain/encryption/offers';
import {isSettled, listQuestions, type Choices} from '@/domain/import/choices';
import {countEntries} from '@/domain/import/plan';
import {joinWithDots} from '@/domain/text';
import {useToday} from '@/hooks/common/useToday';
import {formats} from '@/services/formats';
import {changeChoices, confirmImport} from '@/services/import/importFlow';
import type {PreviewStage} from '@/services/import/importStage';
import {
  countRestoration,
  restoresAnything,
} from '@/services/import/restoration';
import {currentAccount} from '@/store/accountStore';
import {closeImport} from '@/store/importStore';

import Amendments from './Amendments';
import ArchiveRestore from './ArchiveRestore';
import ImportDates from './ImportDates';
import ImportMoods from './ImportMoods';
import ImportNotes from './ImportNotes';
import ImportSwitches from './ImportSwitches';
import Omissions from './Omissions';
import Tally from './Tally';

const change = (choices: Partial<Choices>) =>
  changeChoices(currentAccount(), choices);

export default function ImportPreview({
  fileName,
  plan,
  preview,
  choices,
}: PreviewStage) {
  const today = useToday();
  const questions = useMemo(() => listQuestions(plan), [plan]);
  const {photos, videos, amendments, firstYear, lastYear} = preview;
  const count = countEntries(preview.entries);
  const toRestore = countRestoration(preview.restoration);
  const hasNews =
    count + photos + videos + amendments.length > 0 ||
    restoresAnything(toRestore);

  return (
    <>
      <Panel
        icon="file-search-outline"
        title={
          count
            ? joinWithDots(
                formats.entries(count),
                [...new Set([firstYear, lastYear])].join('–'),
              )
            : hasNews
              ? 'More for entries that you have'
              : 'Nothing new to import'
        }
        detail={joinWithDots(...preview.sources, fileName)}
      >
        <Tally
          {...preview}
          deleted={toRestore.deleted}
          added={{amount: count, unit: 'new'}}
        />
      </Panel>

      {count >= LARGE_IMPORT && <EncryptionOffer occasion="import" />}
      <ArchiveRestore
        counts={toRestore}
        offer={{
          value: choices.bringBack,
          onChange: bringBack => change({bringBack}),
        }}
      />
      <ImportDates
        undated={preview.undated}
        order={questions.dateOrder}
        choices={choices}
        today={today}
        onChange={change}
      />
      <ImportSwitches
        counts={questions.optional}
        declined={choices.declined}
        onChange={change}
      />
      <ImportMoods
        names={questions.moods}
        chosen={choices.moods}
        onChange={change}
      />
      <ImportNotes {...preview} />
      <Amendments
        label="Added to entries already here"
        // Pins have their switch above.
        amendments={amendments.filter(({part}) => part !== 'place')}
      />
      <Omissions label="Will be skipped" omissions={preview.skipped} />
      <Omissions label="Will be left out" omissions={preview.leftOut} />

      <PageActions>
        <Button
          look={hasNews ? 'plain' : 'main'}
          label={hasNews ? 'Cancel' : 'Done'}
          onPress={closeImport}
        />
        {hasNews && (
          <Button
            label={
              count ? `Import ${formats.entries(count)}` : 'Add to my entries'
            }
            disabled={!isSettled(questions, choices, today)}
            onPress={() => confirmImport(currentAccount())}
          />
        )}
      </PageActions>
    </>
  );
}
