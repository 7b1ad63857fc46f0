import {useIsFocused} from 'expo-router';
import {useEffect, useState} from 'react';
import {Text, View} from 'react-native';

import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import Icon from '@/components/common/Icon';
import IconButton from '@/components/common/IconButton';
import {BAR_TEXT_SCALE} from '@/constants/theme';
import {elapsedMs, type Recording} from '@/domain/walks/recording';
import {useStatusAnnouncement} from '@/hooks/common/useAnnouncement';
import {useIsCramped} from '@/hooks/common/useIsCramped';
import {useRecorder} from '@/hooks/walks/useRecorder';
import {formats} from '@/services/formats';
import {usePresenceStore} from '@/store/presenceStore';
import {useRecordingStore} from '@/store/recordingStore';

function statusOf({runningSince, sieve, weakSignal}: Recording) {
  if (runningSince === null) return 'Paused';
  if (weakSignal) return 'Weak signal. Nothing is kept until it improves.';
  return sieve.trusted.length || sieve.doubted.length
    ? 'Recording'
    : 'Finding you…';
}

function Stopwatch({recording}: {recording: Recording}) {
  const [now, setNow] = useState(Date.now);
  const foreground = usePresenceStore(state => state.foreground);
  const ticking =
    useIsFocused() && foreground && recording.runningSince !== null;
  useEffect(() => {
    if (!ticking) return;
    const tick = () => setNow(Date.now());
    const timer = setInterval(tick, 1000);
    tick();
    return () => clearInterval(timer);
  }, [ticking]);
  return formats.duration(elapsedMs(recording, now) / 1000);
}

export default function RecordingBar() {
  const recording = useRecordingStore(state => state.recording);
  const {run, pause, stop} = useRecorder();
  useStatusAnnouncement(recording && statusOf(recording));
  const isCramped = useIsCramped();
  if (!recording) return null;
  const isPaused = recording.runningSince === null;

  return (
    <Card
      role="group"
      aria-label="Walk recording"
      className="flex-row flex-wrap items-center justify-end gap-x-2 border border-divider py-2 pl-3 pr-2"
    >
      <Icon
        name={
          recording.weakSignal ? 'crosshairs-question' : 'record-circle-outline'
        }
        tone={isPaused ? 'soft' : 'alert'}
      />
      <View accessible className={`flex-1 ${isCramped ? 'min-w-[80%]' : ''}`}>
        <Text
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          className="text-body font-bold text-ink"
        >
          {formats.distance(recording.distanceM)}
        </Text>
        <Text
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          className="text-caption text-soft"
          style={{fontVariant: ['tabular-nums']}}
        >
          <Stopwatch recording={recording} /> · {statusOf(recording)}
        </Text>
      </View>
      <IconButton
        icon={isPaused ? 'play' : 'pause'}
        label={isPaused ? 'Resume' : 'Pause'}
        onPress={isPaused ? run : pause}
      />
      <Button label="Stop" onPress={stop} />
    </Card>
  );
}
