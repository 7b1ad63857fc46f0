import {View} from 'react-native';

/** Draws nothing, and shows its props on the view that has the map's label. */
export const createFakeMap = () => ({
  View: props => <View aria-label={props.label} {...props} />,
  watchPosition: jest.fn(() => () => {}),
  clearData: jest.fn(async () => {}),
});
