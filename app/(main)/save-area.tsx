import AreaChooser from '@/components/areas/AreaChooser';
import StackScreen from '@/components/common/StackScreen';

export default function SaveAreaRoute() {
  return (
    <StackScreen paper title="Save this area">
      <AreaChooser />
    </StackScreen>
  );
}
