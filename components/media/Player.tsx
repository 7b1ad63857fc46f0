import {useEvent} from 'expo';
import {useVideoPlayer, VideoView} from 'expo-video';
import {useEffect} from 'react';

import {useLockStore} from '@/store/lockStore';

import FileStatus from './FileStatus';
import {FILL} from './looks';

// The system's own full screen would lie above the app lock.
const NO_FULL_SCREEN = {enable: false};

/** Plays as soon as it is mounted. */
export default function Player({uri, retry}: {uri: string; retry(): void}) {
  const player = useVideoPlayer(uri);
  const change = useEvent(player, 'statusChange');
  const locked = useLockStore(state => state.locked);

  useEffect(() => {
    if (locked) player.pause();
    else player.play();
  }, [player, locked]);

  if (change?.status === 'error')
    return (
      <FileStatus failure="This device cannot play the video." retry={retry} />
    );
  return (
    <VideoView
      player={player}
      nativeControls
      playsInline
      contentFit="contain"
      fullscreenOptions={NO_FULL_SCREEN}
      // Android's default surface ignores rounded corners and sliding.
      surfaceType="textureView"
      style={{...FILL, backgroundColor: 'black'}}
    />
  );
}
