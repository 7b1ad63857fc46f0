export const {UIImagePickerPreferredAssetRepresentationMode} =
  jest.requireActual('expo-image-picker');

const cancelled = async () => ({canceled: true, assets: null});

export const launchImageLibraryAsync = jest.fn(cancelled);
export const launchCameraAsync = jest.fn(cancelled);
export const requestCameraPermissionsAsync = jest.fn(async () => ({
  granted: true,
}));
export const getPendingResultAsync = jest.fn(async () => null);
export const getCameraPermissionsAsync = jest.fn(async () => ({
  granted: false,
  canAskAgain: true,
}));
