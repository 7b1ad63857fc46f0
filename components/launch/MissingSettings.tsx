import '../../global.css';

import {View} from 'react-native';

import EmptyState from '@/components/common/EmptyState';
import ThemeScope from '@/components/common/ThemeScope';

/** Stands in for the whole app in a build that was made without its settings. */
export default function MissingSettings({names}: {names: string[]}) {
  return (
    <ThemeScope>
      <View className="flex-1 bg-paper">
        <EmptyState
          icon="cog-off-outline"
          title="This build of Inkmile lacks settings"
          hint={['Set these in .env, then build again:', ...names].join('\n')}
        />
      </View>
    </ThemeScope>
  );
}
