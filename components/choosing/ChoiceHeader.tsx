import {View} from 'react-native';

import Button from '@/components/common/Button';
import StatusText from '@/components/common/StatusText';
import type {Timeline} from '@/domain/timeline';
import {useAndroidBack} from '@/hooks/common/useAndroidBack';
import {formats} from '@/services/formats';
import {chooseEntries, stopChoosing, useChoiceStore} from '@/store/choiceStore';

/** `results` is null until they have all been found. */
export default function ChoiceHeader({results}: {results: Timeline | null}) {
  const chosen = useChoiceStore(state => state.chosen);
  const saving = useChoiceStore(state => state.saving);
  const hasAll = results?.every(({id}) => chosen?.has(id));
  useAndroidBack(stopChoosing);

  return (
    <View className="min-h-14 flex-row items-center gap-2 px-4">
      <View className="flex-1 items-start">
        <Button
          look="quiet"
          label="Cancel"
          disabled={saving}
          onPress={stopChoosing}
        />
      </View>
      <StatusText className="text-base font-bold text-ink">
        {saving ? 'Saving…' : `${formats.number(chosen?.size ?? 0)} chosen`}
      </StatusText>
      <View className="flex-1 items-end">
        {results && (
          <Button
            look="link"
            label={hasAll ? 'None' : `All ${formats.number(results.length)}`}
            disabled={saving}
            onPress={() => chooseEntries(hasAll ? [] : results)}
          />
        )}
      </View>
    </View>
  );
}
