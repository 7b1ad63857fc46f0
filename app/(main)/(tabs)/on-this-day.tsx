import {StepButtons} from '@/components/calendar/Paging';
import TabScreen from '@/components/common/TabScreen';
import Memories from '@/components/onThisDay/Memories';
import WeekStrip from '@/components/onThisDay/WeekStrip';
import {useOnThisDay} from '@/hooks/onThisDay/useOnThisDay';

export default function OnThisDayRoute() {
  const day = useOnThisDay();
  return (
    <TabScreen
      title="On This Day"
      actions={<StepButtons unit="week" onStep={day.stepWeek} />}
      controls={<WeekStrip {...day} />}
    >
      <Memories {...day} aboveBar />
    </TabScreen>
  );
}
