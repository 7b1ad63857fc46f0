import {haptics} from '@/services/haptics';

import Tag, {type TagProps} from './Tag';
import Tap from './Tap';

type Props = TagProps & {selected: boolean; onPress(): void};

export default function Chip({onPress, ...tag}: Props) {
  return (
    <Tap
      {...(!tag.opens && {role: 'checkbox', 'aria-checked': tag.selected})}
      aria-label={tag.label}
      className="max-w-full justify-center py-1"
      onPress={() => {
        haptics.select();
        onPress();
      }}
    >
      <Tag {...tag} />
    </Tap>
  );
}
