import {useState} from 'react';
import {View} from 'react-native';

import IconButton from '@/components/common/IconButton';
import Row from '@/components/common/Row';
import Sheet from '@/components/common/Sheet';
import {GROUP_ICON} from '@/components/groups/groupLook';
import type {EntrySet} from '@/domain/entrySet';
import type {Story} from '@/domain/story/story';
import {showBook, showExport, showPostcard} from '@/services/navigation';

import EditGroupButton from './EditGroupButton';
import KeepAsGroup from './KeepAsGroup';

type Props = {set: EntrySet; story: Story};

/** What can be made of a story. */
export default function StoryMenu({set, story}: Props) {
  // One sheet for both, since iOS opens no modal while another is closing.
  const [shown, show] = useState<'menu' | 'keep'>();
  const close = () => show(undefined);
  const leaveFor = (open: () => void) => () => {
    close();
    open();
  };

  return (
    <>
      <EditGroupButton set={set} />
      <IconButton
        icon="dots-horizontal"
        label="More"
        onPress={() => show('menu')}
      />
      {shown && (
        <Sheet
          title={shown === 'keep' ? 'Keep as a group' : story.title}
          onClose={close}
        >
          {shown === 'keep' ? (
            <KeepAsGroup trip={set} story={story} onDone={close} />
          ) : (
            <View>
              <Row
                icon="book-open-page-variant-outline"
                label="Make a book"
                onPress={leaveFor(() => showBook(set))}
              />
              <Row
                icon="postage-stamp"
                label="Share a postcard"
                onPress={leaveFor(() => showPostcard({of: set}))}
              />
              {set.startsWith('trip:') && (
                <Row
                  icon={GROUP_ICON}
                  label="Keep as a group"
                  detail="To name it, and to add or take out entries"
                  onPress={() => show('keep')}
                />
              )}
              <Row
                icon="export-variant"
                label="Export these entries"
                onPress={leaveFor(() => showExport(set))}
              />
            </View>
          )}
        </Sheet>
      )}
    </>
  );
}
