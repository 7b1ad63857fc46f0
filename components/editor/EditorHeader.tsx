import {Text, View} from 'react-native';

import Bar from '@/components/common/Bar';
import Button from '@/components/common/Button';
import {BAR_TEXT_SCALE} from '@/constants/theme';
import {useDraft} from '@/hooks/editor/useDraft';
import {goBack} from '@/services/navigation';

type Props = {saving: boolean; onSave(): void};

export default function EditorHeader({saving, onSave}: Props) {
  const isNew = useDraft(draft => draft.isNew);
  return (
    <Bar className="flex-row items-center justify-between gap-2 px-4 py-1.5">
      <View className="min-w-20 items-start">
        <Button
          look="quiet"
          label="Cancel"
          onPress={goBack}
          disabled={saving}
        />
      </View>
      <Text
        role="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        className="shrink text-body font-bold text-ink"
      >
        {isNew ? 'New entry' : 'Edit entry'}
      </Text>
      <Button label="Save" busy={saving} onPress={onSave} />
    </Bar>
  );
}
