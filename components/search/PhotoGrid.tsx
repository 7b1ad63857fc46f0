import {memo, useCallback} from 'react';
import {useWindowDimensions, View} from 'react-native';

import Tap from '@/components/common/Tap';
import {MEDIA_LOOKS} from '@/components/media/looks';
import Thumbnail from '@/components/media/Thumbnail';
import LongList, {
  isWorthScrubbing,
  type LongListProps,
} from '@/components/timeline/LongList';
import PeriodHeading from '@/components/timeline/PeriodHeading';
import type {Attachment} from '@/domain/records/schemas';
import {
  layOutPhotos,
  type PhotoCell,
  type PhotoRow,
} from '@/domain/search/photoRows';
import type {AttachmentsByEntry} from '@/domain/story/covers';
import {joinWithDots} from '@/domain/text';
import type {Timeline} from '@/domain/timeline';
import {formats} from '@/services/formats';

const MIN_COLUMNS = 3;
/** A thumbnail is still sharp at this size. */
const WIDEST_CELL = 150;
const CORNER = 14;

type Pressable = {onPress(attachment: Attachment): void};

const Cell = memo(function Cell({
  entry,
  attachment,
  onPress,
}: PhotoCell & Pressable) {
  return (
    <Tap
      testID="grid-photo"
      aria-label={joinWithDots(
        MEDIA_LOOKS[attachment.kind].label,
        entry.title ?? entry.placeName,
        formats.shortDate(entry.localDate),
      )}
      className="aspect-square"
      onPress={() => onPress(attachment)}
    >
      <Thumbnail fills attachment={attachment} />
    </Tap>
  );
});

/** A month is one block, with a card's corners. */
function cornersOf({cells, opensMonth, closesMonth}: PhotoRow, column: number) {
  const left = column === 0 ? CORNER : 0;
  const right = column === cells.length - 1 ? CORNER : 0;
  return {
    borderTopLeftRadius: opensMonth ? left : 0,
    borderTopRightRadius: opensMonth ? right : 0,
    borderBottomLeftRadius: closesMonth ? left : 0,
    borderBottomRightRadius: closesMonth ? right : 0,
  };
}

type RowProps = Pressable & {row: PhotoRow; columns: number};

function Row({row, columns, onPress}: RowProps) {
  const {cells, opensMonth, closesMonth} = row;
  return (
    <View className={`px-4 ${closesMonth ? 'pb-2' : 'pb-0.5'}`}>
      {opensMonth && (
        <PeriodHeading label={formats.monthAndYear(cells[0].entry.localDate)} />
      )}
      <View className="flex-row gap-0.5">
        {/* By column, so that a recycled row keeps its views. */}
        {Array.from({length: columns}, (_, column) => (
          <View
            key={column}
            className="flex-1 overflow-hidden"
            style={cornersOf(row, column)}
          >
            {cells[column] && <Cell {...cells[column]} onPress={onPress} />}
          </View>
        ))}
      </View>
    </View>
  );
}

type Props = LongListProps & Pressable & {albums: AttachmentsByEntry};

/** The entries' photos and videos, under a heading for each month. */
export default function PhotoGrid({albums, onPress, ...list}: Props) {
  const {width} = useWindowDimensions();
  const columns = Math.max(MIN_COLUMNS, Math.ceil(width / WIDEST_CELL));
  const layOut = useCallback(
    (head: Timeline) => layOutPhotos(head, albums, columns),
    [albums, columns],
  );
  return (
    <LongList
      {...list}
      scrubbed={isWorthScrubbing(list.entries)}
      layOut={layOut}
      keyOf={({cells}) => cells[0].attachment.id}
      entryOf={({cells}) => cells[0].entry}
      renderRow={row => <Row row={row} columns={columns} onPress={onPress} />}
    />
  );
}
