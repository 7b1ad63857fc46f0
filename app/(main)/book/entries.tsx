import BookEntries from '@/components/book/BookEntries';
import Button from '@/components/common/Button';
import StackScreen from '@/components/common/StackScreen';
import {useLinkedSet} from '@/hooks/timeline/useLinkedSet';
import {goBack} from '@/services/navigation';

export default function BookEntriesRoute() {
  return (
    <StackScreen
      title="In the book"
      actions={<Button label="Done" className="mr-2" onPress={goBack} />}
    >
      <BookEntries set={useLinkedSet() ?? 'diary'} />
    </StackScreen>
  );
}
