import {View} from 'react-native';

import Tap from '@/components/common/Tap';
import {describeAttachment, frameFor} from '@/components/media/looks';
import Photo from '@/components/media/Photo';
import type {EntrySet} from '@/domain/entrySet';
import {showMedia} from '@/services/navigation';
import {selectAttachments, useDiaryStore} from '@/store/diaryStore';

/** The first alone, then pairs, and three where one would be left over. */
function rowsOf<T>([first, ...rest]: readonly T[]) {
  const rows = [[first]];
  while (rest.length) rows.push(rest.splice(0, rest.length === 3 ? 3 : 2));
  return rows;
}

type Props = {entryId: string; set: EntrySet};

export default function PhotoMosaic({entryId, set}: Props) {
  const all = useDiaryStore(selectAttachments(entryId));
  if (!all.length) return null;
  return (
    <View className="mt-1 gap-0.5 overflow-hidden rounded-card">
      {rowsOf(all).map((row, index) => (
        <View
          key={index}
          className="w-full flex-row gap-0.5"
          style={{aspectRatio: row.length === 1 ? frameFor(row[0]) : 3}}
        >
          {row.map((attachment, column) => (
            <Tap
              key={column}
              aria-label={`View ${describeAttachment(all, all.indexOf(attachment))}`}
              className="flex-1"
              onPress={() => showMedia(attachment, set)}
            >
              <Photo attachment={attachment} large={row.length === 1} />
            </Tap>
          ))}
        </View>
      ))}
    </View>
  );
}
