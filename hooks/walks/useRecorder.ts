import {metresWalked} from '@/domain/entry';
import {lengthsOf} from '@/domain/walks/recording';
import {useBusy} from '@/hooks/common/useBusy';
import {formats} from '@/services/formats';
import {haptics} from '@/services/haptics';
import {showEditor} from '@/services/navigation';
import {services} from '@/services/services';
import type {TrackerObstacle} from '@/services/walks/tracker';
import {currentAccount} from '@/store/accountStore';
import {ask, confirmLoss} from '@/store/dialogStore';
import {reportFailure} from '@/store/noticeStore';

const OBSTACLES: Record<TrackerObstacle, string> = {
  denied: 'Allow Inkmile to use your location while you use the app.',
  approximate: 'Turn on precise location for Inkmile.',
  switchedOff: 'Turn on location on this device.',
};

async function run(id?: string) {
  const obstacle = await currentAccount().walks.record(id);
  if (!obstacle) return haptics.drop();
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
    await currentAccount().walks.discard();
}

async function stop() {
  const recording = await currentAccount().walks.pause();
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
  await currentAccount().walks.keep(recording);
  haptics.succeed();
  showEditor(recording.id);
}

/** The recorder's buttons. A second tap while one is at work does nothing. */
export function useRecorder() {
  const [, attempt] = useBusy((failure: string, work: () => Promise<unknown>) =>
    work().catch(reportFailure(failure)),
  );

  return {
    run: (id?: string) => attempt('Recording did not start.', () => run(id)),
    pause: () =>
      attempt('Recording did not pause.', () => currentAccount().walks.pause()),
    stop: () => attempt('The walk was not saved, and is still here.', stop),
  };
}
