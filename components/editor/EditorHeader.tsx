import {Text, View} from 'react-native';

import Button from '@/components/common/Button';
import {goBack} from '@/services/navigation';

type Props = {isNew: boolean; saving: boolean; onSave(): void};

export default function EditorHeader({isNew, saving, onSave}: Props) {
  return (
    <View className="flex-row items-center justify-between gap-2 px-4 pt-2">
      <Button
        look="quiet"
        label="Cancel"
        onPress={goBack}
        disabled={saving}
        className="pr-8"
      />
      <Text
        role="heading"
        numberOfLines={1}
        className="shrink text-body font-bold text-ink"
      >
        {isNew ? 'New entry' : 'Edit entry'}
      </Text>
      <Button label="Save" busy={saving} onPress={onSave} />
    </View>
  );
}
