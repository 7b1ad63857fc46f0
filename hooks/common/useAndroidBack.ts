import {useFocusEffect} from 'expo-router';
import {useCallback} from 'react';
import {BackHandler, Platform} from 'react-native';

/** While the screen is in front, Android's back button does this and does not leave it. */
export const useAndroidBack = (onBack: () => void) =>
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => listener.remove();
    }, [onBack]),
  );
