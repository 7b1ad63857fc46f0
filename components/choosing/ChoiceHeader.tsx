import {useFocusEffect} from 'expo-router';
import {BackHandler, Platform, Text, View} from 'react-native';

import Button from '@/components/common/Button';
import {BAR_TEXT_SCALE} from '@/constants/theme';
import type {Timeline} from '@/domain/timeline';
import {formats} from '@/services/formats';
import {chooseEntries, stopChoosing, useChoiceStore} from '@/store/choiceStore';

function cancelOnBack() {
  if (Platform.OS !== 'android') return;
  const listener = BackHandler.addEventListener('hardwareBackPress', () => {
    stopChoosing();
    return true;
  });
  return () => listener.remove();
}

/** `results` is null until they have all been found. */
export default function ChoiceHeader({results}: {results: Timeline | null}) {
  const chosen = useChoiceStore(state => state.chosen);
  const saving = useChoiceStore(state => state.saving);
  const hasAll = results?.every(({id}) => chosen?.has(id));
  useFocusEffect(cancelOnBack);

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
      <Text
        role="status"
        accessibilityLiveRegion="polite"
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        className="text-base font-bold text-ink"
      >
        {saving ? 'Saving…' : `${formats.number(chosen?.size ?? 0)} chosen`}
      </Text>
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
