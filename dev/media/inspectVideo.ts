import {LIMITS} from '@/domain/limits';
import {encodeJpeg, type InspectVideo} from '@/services/media/jpeg';

/** expo-video makes no thumbnails in a browser. */
export const inspectVideo: InspectVideo = async uri => {
  const video = document.createElement('video');
  await new Promise((resolve, reject) => {
    // Only a finished seek promises a frame to draw.
    video.onloadedmetadata = () => (video.currentTime = 0.001);
    video.onseeked = resolve;
    video.onerror = () => reject(new Error(video.error?.message));
    video.src = uri;
  });
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  const frame = URL.createObjectURL(await canvas.convertToBlob());
  const thumbnail = await encodeJpeg(frame, LIMITS.thumbnailEdge);
  URL.revokeObjectURL(frame);
  return {seconds: video.duration, thumbnail};
};
