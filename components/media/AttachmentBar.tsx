import {memo} from 'react';
import {ScrollView, Text, useWindowDimensions, View} from 'react-native';

import Banner from '@/components/common/Banner';
import Icon from '@/components/common/Icon';
import SafeArea from '@/components/common/SafeArea';
import Tap from '@/components/common/Tap';
import type {Attachment} from '@/domain/records/schemas';
import {currentAccount} from '@/store/accountStore';
import {selectPicks, attachFrom, usePickStore} from '@/store/pickStore';

import AttachmentStrip, {TILE_GAP} from './AttachmentStrip';
import {TILE_SIZE} from './AttachmentTile';
import PhotoOffer from './PhotoOffer';

const SOURCES = [
  {source: 'camera', label: 'Camera', icon: 'camera-outline'},
  {source: 'library', label: 'Library', icon: 'image-multiple-outline'},
] as const;

/** Both buttons with their words, and the bar's margins. */
const WORDED_WIDTH = 245;

type Props = {id: string; attachments: readonly Attachment[]; saving: boolean};

/** The foot of the editor. */
export default memo(function AttachmentBar({id, attachments, saving}: Props) {
  const {picking, preparing, problems, offer} = usePickStore(selectPicks(id));
  const {width, height, fontScale} = useWindowDimensions();
  const coming = preparing || Number(picking);
  const tiles = attachments.length + coming;
  const worded =
    tiles * (TILE_SIZE + TILE_GAP) + WORDED_WIDTH * fontScale <= width;

  return (
    <SafeArea
      bottom
      className={`border-t border-divider bg-paper ${saving ? 'pointer-events-none' : ''}`}
    >
      {(problems.length > 0 || offer) && (
        <ScrollView style={{maxHeight: height * 0.4}}>
          <View className="gap-2 px-4 pb-1 pt-3">
            {problems.map((problem, index) => (
              <Banner
                key={index}
                alert
                {...problem}
                onDismiss={() =>
                  currentAccount().picks.dismissProblem(id, problem)
                }
              />
            ))}
            {offer && <PhotoOffer id={id} offer={offer} />}
          </View>
        </ScrollView>
      )}
      <View className="min-h-[72px] flex-row items-center justify-end gap-1.5 pr-4">
        {tiles > 0 && (
          <AttachmentStrip id={id} attachments={attachments} coming={coming} />
        )}
        {SOURCES.map(({source, label, icon}) => (
          <Tap
            key={source}
            aria-label={label}
            onPress={() => attachFrom(source, id)}
            className="flex-row items-center justify-center gap-1.5 rounded-full bg-field px-3"
          >
            <Icon name={icon} size={20} />
            {worded && (
              <Text className="text-label font-medium text-ink">{label}</Text>
            )}
          </Tap>
        ))}
      </View>
    </SafeArea>
  );
});
