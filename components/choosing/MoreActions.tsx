import {useState} from 'react';
import {View} from 'react-native';

import Row from '@/components/common/Row';
import Sheet from '@/components/common/Sheet';
import ToggleRow from '@/components/common/ToggleRow';
import TagForm from '@/components/tags/TagForm';
import {addTag, setFields} from '@/domain/bulkEdits';
import {useAllChosen} from '@/hooks/choosing/useAllChosen';
import {formats} from '@/services/formats';
import {showBook, showExport} from '@/services/navigation';
import {useChosenCount} from '@/store/choiceStore';

import {editChosen, holdChosen} from './bulkActions';

export default function MoreActions({onClose}: {onClose(): void}) {
  const count = useChosenCount();
  const hidden = useAllChosen(entry => !entry.resurface);
  const [tagging, setTagging] = useState(false);

  function edit(...change: Parameters<typeof editChosen>) {
    onClose();
    void editChosen(...change);
  }

  return (
    <Sheet
      title={tagging ? 'Add a tag' : formats.entries(count)}
      onClose={onClose}
    >
      {tagging ? (
        <TagForm
          onChoose={tag =>
            edit(addTag(tag), entries => `Added ${tag} to ${entries}.`)
          }
        />
      ) : (
        <View>
          <Row
            icon="pound"
            label="Add a tag"
            onPress={() => setTagging(true)}
          />
          <ToggleRow
            icon="eye-off-outline"
            label="Don't resurface"
            detail="Keeps them out of On This Day"
            value={hidden}
            onChange={hides =>
              edit(
                setFields({resurface: !hides}),
                entries =>
                  `${entries} ${hides ? 'will not' : 'can'} resurface.`,
              )
            }
          />
          <Row
            icon="book-open-page-variant-outline"
            label="Make a book"
            onPress={() => {
              onClose();
              showBook(holdChosen());
            }}
          />
          <Row
            icon="export-variant"
            label="Export"
            onPress={() => {
              onClose();
              showExport(holdChosen());
            }}
          />
        </View>
      )}
    </Sheet>
  );
}
