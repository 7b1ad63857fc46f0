import {useState} from 'react';

import BookForm from '@/components/book/BookForm';
import Banner from '@/components/common/Banner';
import EmptyState from '@/components/common/EmptyState';
import Loading from '@/components/common/Loading';
import Row from '@/components/common/Row';
import Segmented from '@/components/common/Segmented';
import NothingInDiary from '@/components/sync/NothingInDiary';
import {useDiaryIsLoading} from '@/hooks/timeline/useTimeline';
import type {ExportChoice} from '@/hooks/transfer/useExport';
import {formats} from '@/services/formats';

import ArchiveForm from './ArchiveForm';
import {EXPORT_LOOKS} from './exportLooks';
import ScopeSheet from './ScopeSheet';

type Props = {choice: ExportChoice; onlyBook: boolean; failure?: string};

export default function ExportForm({choice, onlyBook, failure}: Props) {
  const [choosing, setChoosing] = useState(false);
  const {kind} = choice;
  const Form = kind === 'pdf' ? BookForm : ArchiveForm;

  if (useDiaryIsLoading()) return <Loading />;
  if (!choice.offered.years.length)
    return (
      <NothingInDiary>
        <EmptyState
          icon={EXPORT_LOOKS[kind].icon}
          title="Nothing to export yet"
          hint="Write or import an entry, and come back."
        />
      </NothingInDiary>
    );

  return (
    <>
      {failure && <Banner alert message={failure} />}
      {!onlyBook && (
        <Segmented<typeof kind>
          onWash
          label="Export as"
          looks={EXPORT_LOOKS}
          value={kind}
          onChange={choice.setKind}
        />
      )}
      <Form
        set={choice.scope}
        scopeRow={
          <Row
            icon="filter-variant"
            label={choice.label}
            value={formats.entries(choice.count)}
            onPress={() => setChoosing(true)}
          />
        }
      />
      {choosing && (
        <ScopeSheet {...choice} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
