import {useWindowDimensions} from 'react-native';

/** The least width that the layouts are made for, with text at its usual size. */
const NARROWEST = 280;

/** Whether the text is so large that what stands side by side must be stacked. */
export function useIsCramped() {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < NARROWEST;
}
