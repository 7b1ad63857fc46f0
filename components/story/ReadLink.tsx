import Button from '@/components/common/Button';
import type {TitledEntries} from '@/domain/entrySet';
import {showStory} from '@/services/navigation';
import {holdEntries} from '@/store/entrySetStore';

type Props = TitledEntries & {label?: string};

/** Opens a list as a story. */
export default function ReadLink({title, entries, label = 'Read'}: Props) {
  return (
    <Button
      look="link"
      label={label}
      onPress={() => showStory(holdEntries(title, entries))}
    />
  );
}
