import {useLocalSearchParams} from 'expo-router';
import {View} from 'react-native';

import Banner from '@/components/common/Banner';
import SafeArea from '@/components/common/SafeArea';
import ScrollBody from '@/components/common/ScrollBody';
import EditorHeader from '@/components/editor/EditorHeader';
import EntryForm from '@/components/editor/EntryForm';
import AttachmentBar from '@/components/media/AttachmentBar';
import {useEditor} from '@/hooks/editor/useEditor';
import {useFaultScroll} from '@/hooks/editor/useFaultScroll';

export default function EditorRoute() {
  const {id} = useLocalSearchParams<{id: string}>();
  const {scroller, measureWords, showFault} = useFaultScroll(id);
  const {draft, errors, failure, saving, save} = useEditor(id, showFault);
  if (!draft) return null;

  return (
    <SafeArea top className="flex-1 bg-paper">
      <EditorHeader isNew={draft.isNew} saving={saving} onSave={save} />
      {failure && (
        <View className="px-4 pt-2">
          <Banner alert message={failure} />
        </View>
      )}
      <ScrollBody aboveBar ref={scroller}>
        <EntryForm
          draft={draft}
          errors={errors}
          saving={saving}
          onWordsLayout={measureWords}
        />
      </ScrollBody>
      <AttachmentBar id={id} attachments={draft.attachments} saving={saving} />
    </SafeArea>
  );
}
