import {View} from 'react-native';

import {StepButtons} from '@/components/calendar/Paging';
import StackScreen from '@/components/common/StackScreen';
import Memories from '@/components/onThisDay/Memories';
import WeekStrip from '@/components/onThisDay/WeekStrip';
import {useOnThisDay} from '@/hooks/onThisDay/useOnThisDay';

/** On This Day, as the reminder opens it over a screen that must stay. */
export default function MemoriesRoute() {
  const day = useOnThisDay();
  return (
    <StackScreen
      paper
      title="On This Day"
      actions={<StepButtons unit="week" onStep={day.stepWeek} />}
    >
      <WeekStrip {...day} />
      <View className="flex-1 overflow-hidden rounded-t-sheet bg-wash">
        <Memories {...day} />
      </View>
    </StackScreen>
  );
}
