import {memo} from 'react';
import {View} from 'react-native';

import Banner from '@/components/common/Banner';
import Bar from '@/components/common/Bar';
import SafeArea from '@/components/common/SafeArea';
import ScrollBody from '@/components/common/ScrollBody';
import AttachmentTray from '@/components/media/AttachmentTray';
import {useDraftId} from '@/hooks/editor/useDraft';
import {useFaultScroll} from '@/hooks/editor/useFaultScroll';
import {useSave} from '@/hooks/editor/useSave';

import EditorHeader from './EditorHeader';
import EditorToolbar, {TOOLBAR_HEIGHT} from './EditorToolbar';
import EntryForm from './EntryForm';

export default memo(function Editor() {
  const {scroller, measureWords, showFault} = useFaultScroll(useDraftId());
  const {errors, failure, saving, save} = useSave(showFault);

  return (
    <SafeArea top className="flex-1 bg-paper">
      <EditorHeader saving={saving} onSave={save} />
      {failure && (
        <Bar className="px-4 pt-2">
          <Banner alert message={failure} />
        </Bar>
      )}
      {/* What was changed during a save would not be in it. */}
      <View className={`flex-1 ${saving ? 'pointer-events-none' : ''}`}>
        <ScrollBody aboveBar ref={scroller} keyboardBar={TOOLBAR_HEIGHT}>
          <EntryForm
            errors={errors}
            saving={saving}
            onWordsLayout={measureWords}
          />
        </ScrollBody>
        <AttachmentTray />
        <EditorToolbar />
      </View>
    </SafeArea>
  );
});
