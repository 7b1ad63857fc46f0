import {useState} from 'react';
import {View} from 'react-native';

// Stands in for expo-video, which cannot load without its native half.

export const createVideoPlayer = jest.fn();

export const useVideoPlayer = (source, setUp) =>
  useState(() => {
    const player = {
      source,
      play: jest.fn(),
      pause: jest.fn(),
      addListener: () => ({remove() {}}),
    };
    setUp?.(player);
    return player;
  })[0];

export const VideoView = props => <View testID="video" {...props} />;
