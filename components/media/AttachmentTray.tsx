import {ScrollView, useWindowDimensions, View} from 'react-native';

import Banner from '@/components/common/Banner';
import Bar from '@/components/common/Bar';
import KeepClear from '@/components/common/KeepClear';
import {useDraft, useDraftId} from '@/hooks/editor/useDraft';
import {currentAccount} from '@/store/accountStore';
import {selectPicks, usePickStore} from '@/store/pickStore';

import AttachmentStrip from './AttachmentStrip';
import PhotoOffer from './PhotoOffer';

/** Of the screen's height, so that the words keep their room. */
const TALLEST = 0.35;

/** The editor's photos and videos, with whatever there is to say about them. */
export default function AttachmentTray() {
  const id = useDraftId();
  const attachments = useDraft(draft => draft.attachments);
  const {picking, preparing, problems} = usePickStore(selectPicks(id));
  const {height} = useWindowDimensions();
  const coming = preparing || Number(picking);

  return (
    <KeepClear>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={{maxHeight: height * TALLEST}}
      >
        <Bar>
          {problems.length > 0 && (
            <View className="gap-2 px-4 py-2">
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
            </View>
          )}
          <PhotoOffer />
        </Bar>
      </ScrollView>
      {attachments.length + coming > 0 && (
        <View className="border-t border-divider">
          <AttachmentStrip id={id} attachments={attachments} coming={coming} />
        </View>
      )}
    </KeepClear>
  );
}
