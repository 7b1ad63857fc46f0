import {useLocalSearchParams} from 'expo-router';

import Editor from '@/components/editor/Editor';
import {DraftContext, useDraftSource} from '@/hooks/editor/useDraft';
import {useEditorExit} from '@/hooks/editor/useEditorExit';

export default function EditorRoute() {
  const {id} = useLocalSearchParams<{id: string}>();
  const source = useDraftSource(id);
  useEditorExit(id);

  return (
    source && (
      <DraftContext value={source}>
        <Editor key={id} />
      </DraftContext>
    )
  );
}
