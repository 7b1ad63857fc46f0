import {Keyboard, Text, useWindowDimensions, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import BottomBar from '@/components/common/BottomBar';
import Icon from '@/components/common/Icon';
import IconButton from '@/components/common/IconButton';
import Tap from '@/components/common/Tap';
import {useEntryFields} from '@/hooks/editor/useDraft';
import {haptics} from '@/services/haptics';
import {insertHash} from '@/store/cursorStore';
import {changeEntry} from '@/store/draftStore';
import {attachFrom} from '@/store/pickStore';

import TagOffers from './TagOffers';

export const TOOLBAR_HEIGHT = 60;

const SOURCES = [
  {source: 'camera', label: 'Camera', icon: 'camera-outline'},
  {source: 'library', label: 'Library', icon: 'image-multiple-outline'},
] as const;

/** All that the bar holds but the two sources' words, and those words. */
const ICONS_WIDTH = 216;
const WORDS_WIDTH = 104;

/** The foot of the editor, which rides on the keyboard. */
export default function EditorToolbar() {
  const {id, starred} = useEntryFields('starred');
  const {width, fontScale} = useWindowDimensions();
  const worded = ICONS_WIDTH + WORDS_WIDTH * fontScale <= width;

  return (
    <KeyboardStickyView offset={{opened: useSafeAreaInsets().bottom}}>
      <BottomBar
        ruled
        className="flex-row items-center pl-1.5 pr-4"
        style={{minHeight: TOOLBAR_HEIGHT}}
      >
        <IconButton
          icon={starred ? 'star' : 'star-outline'}
          tone={starred ? 'accent' : 'ink'}
          label={starred ? 'Remove star' : 'Star'}
          onPress={() => {
            haptics.select();
            changeEntry(id, {starred: !starred});
          }}
        />
        <IconButton
          icon="pound"
          label="Add a tag"
          onPress={() => insertHash(id)}
        />
        <TagOffers>
          <View className="flex-1 flex-row justify-end gap-1.5">
            {SOURCES.map(({source, label, icon}) => (
              <Tap
                key={source}
                aria-label={label}
                onPress={() => {
                  // What is picked appears where the keyboard is.
                  Keyboard.dismiss();
                  attachFrom(source, id);
                }}
                className="flex-row items-center justify-center gap-1.5 rounded-full bg-field px-3"
              >
                <Icon name={icon} size={20} />
                {worded && (
                  <Text className="text-sm font-medium text-ink">{label}</Text>
                )}
              </Tap>
            ))}
          </View>
        </TagOffers>
      </BottomBar>
    </KeyboardStickyView>
  );
}
