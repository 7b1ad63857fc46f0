import FloatingBar from '@/components/common/FloatingBar';
import IconButton from '@/components/common/IconButton';

const STEP = 2;

/** The tap for a pinch. It stands clear of the map's credits. */
export default function ZoomButtons({onZoom}: {onZoom(steps: number): void}) {
  return (
    <FloatingBar className="absolute bottom-11 left-4">
      <IconButton icon="plus" label="Zoom in" onPress={() => onZoom(STEP)} />
      <IconButton icon="minus" label="Zoom out" onPress={() => onZoom(-STEP)} />
    </FloatingBar>
  );
}
