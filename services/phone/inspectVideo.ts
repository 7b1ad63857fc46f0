import {createVideoPlayer} from 'expo-video';

import {LIMITS} from '@/domain/limits';
import {withTimeout} from '@/services/backend/timeout';
import {encodeJpeg, type InspectVideo} from '@/services/media/jpeg';

const LOAD_TIMEOUT_MS = 20_000;

/** Asks a player, since an imported video comes from no picker. */
export const inspectVideo: InspectVideo = async uri => {
  // On iOS an empty player loads its nothing in a task that would race a replace.
  const player = createVideoPlayer(uri);
  try {
    const loaded = new Promise<number>((resolve, reject) => {
      player.addListener('sourceLoad', ({duration}) => resolve(duration));
      player.addListener('statusChange', ({status, error}) => {
        if (status === 'error') reject(new Error(error?.message));
      });
    });
    const seconds = await withTimeout(loaded, LOAD_TIMEOUT_MS);
    const [frame] = await player.generateThumbnailsAsync([0]);
    const thumbnail = await encodeJpeg(frame, LIMITS.thumbnailEdge).finally(
      () => frame.release(),
    );
    return {seconds, thumbnail};
  } finally {
    player.release();
  }
};
