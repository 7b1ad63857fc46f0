import {View} from 'react-native';

import SectionLabel from '@/components/common/SectionLabel';
import Segmented from '@/components/common/Segmented';
import {reportFailure} from '@/store/noticeStore';
import {setPreferences, usePreferencesStore} from '@/store/preferencesStore';

const THEME_LOOKS = {
  light: {label: 'Light'},
  dark: {label: 'Dark'},
  system: {label: 'System'},
};

export default function ThemeSection() {
  return (
    <View className="gap-2">
      <SectionLabel>Theme</SectionLabel>
      <Segmented
        onWash
        label="Theme"
        looks={THEME_LOOKS}
        value={usePreferencesStore(state => state.themePref)}
        onChange={themePref =>
          setPreferences({themePref}).catch(
            reportFailure('The theme was not saved.'),
          )
        }
      />
    </View>
  );
}
