import FloatingBar from '@/components/common/FloatingBar';
import IconButton from '@/components/common/IconButton';
import KeepClear from '@/components/common/KeepClear';

const STEP = 2;

/** The tap for a pinch. It stands clear of the map's credits. */
export default function ZoomButtons({onZoom}: {onZoom(steps: number): void}) {
  return (
    <KeepClear className="absolute bottom-0 left-4 pb-11">
      <FloatingBar>
        <IconButton icon="plus" label="Zoom in" onPress={() => onZoom(STEP)} />
        <IconButton
          icon="minus"
          label="Zoom out"
          onPress={() => onZoom(-STEP)}
        />
      </FloatingBar>
    </KeepClear>
  );
}
