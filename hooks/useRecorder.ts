import {useRef} from 'react';

import {metresWalked} from '@/domain/entry';
import {lengthsOf, newRecording} from '@/domain/walks/recording';
import {hereAndNow, newId} from '@/services/device';
import {formats} from '@/services/formats';
import {haptics} from '@/services/haptics';
import {showEditor} from '@/services/navigation';
import {services} from '@/services/services';
import {
  clearRecording,
  pauseRecording,
  runRecording,
} from '@/services/walks/recorder';
import type {TrackerObstacle} from '@/services/walks/tracker';
import {ask, confirmLoss} from '@/store/dialogStore';
import {reportFailure} from '@/store/noticeStore';
import {keepRecording} from '@/store/recordingStore';
import {currentUid} from '@/store/sessionStore';

const OBSTACLES: Record<TrackerObstacle, string> = {
  denied: 'Allow Inkmile to use your location while you use the app.',
  approximate: 'Turn on precise location for Inkmile.',
  switchedOff: 'Turn on location on this device.',
};

/** Starts a recording for the entry with this id, or resumes the paused one. */
async function run(id: string) {
  const obstacle = await services().tracker.prepare();
  if (!obstacle) {
    await runRecording(currentUid(), newRecording(id, hereAndNow()));
    return haptics.drop();
  }
  const answer = await ask({
    title: 'Recording needs your location',
    message: `${OBSTACLES[obstacle]} You can still draw a walk from memory.`,
    choices: [{answer: 'settings', label: 'Open settings', look: 'main'}],
  });
  if (answer) services().openSystemSettings();
}

async function discardAfterAsking(title: string, message: string) {
  if (
    await confirmLoss({
      title,
      message,
      proceed: 'Discard',
      stay: 'Leave it paused',
    })
  )
    await clearRecording(currentUid());
}

async function stop() {
  const recording = await pauseRecording(currentUid());
  if (!recording) return;
  if (!recording.distanceM)
    return discardAfterAsking(
      'Nothing has been recorded yet',
      'The line begins once you have gone a few steps under open sky.',
    );

  const answer = await ask({
    title: `You walked ${formats.distance(metresWalked(lengthsOf(recording)))}`,
    message: 'Keep it, and add words, a mood or photos if you like.',
    choices: [
      {answer: 'discard', label: 'Discard walk', look: 'danger'},
      {answer: 'keep', label: 'Keep walk', look: 'main'},
    ],
  });
  if (answer === 'discard')
    await discardAfterAsking(
      'Discard this walk?',
      'It cannot be brought back.',
    );
  if (answer !== 'keep') return;
  await keepRecording(recording);
  haptics.succeed();
  showEditor(recording.id);
}

/** The recorder's buttons. A second tap while one is at work does nothing. */
export function useRecorder() {
  const busy = useRef(false);

  async function attempt(failure: string, work: () => Promise<unknown>) {
    if (busy.current) return;
    busy.current = true;
    await work().catch(reportFailure(failure));
    busy.current = false;
  }

  return {
    run: (id: string = newId()) =>
      attempt('Recording did not start.', () => run(id)),
    pause: () =>
      attempt('Recording did not pause.', () => pauseRecording(currentUid())),
    stop: () => attempt('The walk was not saved, and is still here.', stop),
  };
}
