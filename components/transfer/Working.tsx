import {useKeepAwake} from 'expo-keep-awake';
import type {ComponentProps} from 'react';
import {Text, View} from 'react-native';

import Button from '@/components/common/Button';
import Panel from '@/components/common/Panel';
import ProgressBar from '@/components/common/ProgressBar';

type Props = Omit<ComponentProps<typeof Panel>, 'children'> & {
  /** A store's hook, so that only this card follows the progress. */
  useProgress(select: (state: {progress: number}) => number): number;
  onCancel?(): void;
};

export default function Working({useProgress, onCancel, ...words}: Props) {
  // A phone that locks itself suspends the work.
  useKeepAwake(undefined, {suppressDeactivateWarnings: true});
  const percent = useProgress(({progress}) =>
    Math.floor(Math.min(1, progress) * 100),
  );
  return (
    <Panel {...words}>
      <View className="gap-2">
        <ProgressBar label={words.title} fraction={percent / 100} />
        <Text className="text-caption text-soft">
          {percent}% · Keep Inkmile open until it is done.
        </Text>
      </View>
      {onCancel && <Button look="plain" label="Cancel" onPress={onCancel} />}
    </Panel>
  );
}
