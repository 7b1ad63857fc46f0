import Button from '@/components/common/Button';
import type {TitledEntries} from '@/domain/entrySet';
import {showStory} from '@/services/navigation';
import {holdEntries} from '@/store/entrySetStore';

/** Opens a list as a story. */
export default function ReadLink({title, entries}: TitledEntries) {
  return (
    <Button
      look="link"
      icon="book-open-outline"
      label="Read"
      onPress={() => showStory(holdEntries(title, entries))}
    />
  );
}
