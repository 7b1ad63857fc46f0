import {useState} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedRef} from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import Spinner from '@/components/common/Spinner';
import type {Attachment} from '@/domain/records/schemas';
import {usePalette} from '@/hooks/common/useTheme';
import {formats} from '@/services/formats';
import {haptics} from '@/services/haptics';
import {moveInDraft} from '@/store/draftStore';

import AttachmentSheet from './AttachmentSheet';
import AttachmentTile, {TILE_SIZE} from './AttachmentTile';
import {describeAttachment} from './looks';

const TILE_GAP = 6;

type Props = {
  id: string;
  attachments: readonly Attachment[];
  /** How many more are on their way. */
  coming: number;
};

export default function AttachmentStrip({id, attachments, coming}: Props) {
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const {accent} = usePalette();
  const [chosenId, setChosenId] = useState<string>();
  const chosen = attachments.findIndex(each => each.id === chosenId);

  return (
    <>
      <Animated.ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={() => coming && scroller.current?.scrollToEnd()}
      >
        <View className="flex-row py-2.5 pl-4 pr-1" style={{gap: TILE_GAP}}>
          {attachments.length > 0 && (
            <Sortable.Grid
              data={attachments as Attachment[]}
              rows={1}
              rowHeight={TILE_SIZE}
              columnGap={TILE_GAP}
              scrollableRef={scroller}
              autoScrollDirection="horizontal"
              overDrag="horizontal"
              itemEntering={null}
              itemExiting={null}
              onDragStart={haptics.select}
              onDragEnd={({fromIndex, toIndex}) =>
                moveInDraft(id, fromIndex, toIndex)
              }
              renderItem={({item, index}) => (
                <AttachmentTile
                  attachment={item}
                  label={describeAttachment(attachments, index)}
                  onPress={() => setChosenId(item.id)}
                />
              )}
            />
          )}
          {Array.from({length: coming}, (_, index) => (
            <View
              key={index}
              aria-hidden={index > 0}
              className="items-center justify-center rounded-[10px] bg-field"
              style={{width: TILE_SIZE, height: TILE_SIZE}}
            >
              <Spinner
                color={accent}
                label={`Adding ${formats.count(coming, 'file')}`}
              />
            </View>
          ))}
        </View>
      </Animated.ScrollView>
      {chosen >= 0 && (
        <AttachmentSheet
          attachments={attachments}
          index={chosen}
          onClose={() => setChosenId(undefined)}
        />
      )}
    </>
  );
}
