import {useKeepAwake} from 'expo-keep-awake';
import {View} from 'react-native';

import BottomBar from '@/components/common/BottomBar';
import Icon from '@/components/common/Icon';
import IconButton from '@/components/common/IconButton';
import ProgressBar from '@/components/common/ProgressBar';
import Tap from '@/components/common/Tap';
import type {EntrySet} from '@/domain/entrySet';
import type {Scene} from '@/domain/story/scenes';
import type {Stop} from '@/domain/story/stops';
import {usePlayback} from '@/hooks/story/usePlayback';
import {showEntry} from '@/services/navigation';

import SceneView from './SceneView';
import StoryFrame from './StoryFrame';
import StoryMap from './StoryMap';

const TOGGLES = {
  playing: {icon: 'pause', label: 'Pause'},
  paused: {icon: 'play', label: 'Play'},
  ended: {icon: 'replay', label: 'Play again'},
} as const;

function StayAwake() {
  useKeepAwake(undefined, {suppressDeactivateWarnings: true});
  return null;
}

type Props = {set: EntrySet; scenes: readonly Scene[]; stops: readonly Stop[]};

/** Travels a story from stop to stop, with its photos. */
export default function StoryPlayer({set, scenes, stops}: Props) {
  const {index, state, step, toggle} = usePlayback(scenes);
  const scene = scenes[index];
  const goTo = ({entries: [first]}: Stop) =>
    step(scenes.findIndex(({entry}) => entry === first) - index);

  return (
    <StoryFrame
      map={
        stops.length > 0 && (
          <StoryMap playing stops={stops} entry={scene.entry} onStop={goTo} />
        )
      }
    >
      {state === 'playing' && <StayAwake />}
      <SceneView
        {...scene}
        photos={scenes
          .slice(Math.max(0, index - 1), index + 2)
          .flatMap(({photo}) => photo ?? [])}
        onPress={() => showEntry(scene.entry.id, set)}
      />
      <BottomBar className="gap-3 p-4 pt-3">
        <ProgressBar
          quiet
          label="How far the story has come"
          fraction={(index + 1) / scenes.length}
        />
        <View className="flex-row items-center justify-center gap-6">
          <IconButton
            icon="skip-previous"
            label="Step back"
            disabled={index === 0}
            onPress={() => step(-1)}
          />
          <Tap
            aria-label={TOGGLES[state].label}
            className="h-14 w-14 items-center justify-center rounded-full bg-action"
            onPress={toggle}
          >
            <Icon name={TOGGLES[state].icon} size={28} tone="onAction" />
          </Tap>
          <IconButton
            icon="skip-next"
            label="Step on"
            disabled={index === scenes.length - 1}
            onPress={() => step(1)}
          />
        </View>
      </BottomBar>
    </StoryFrame>
  );
}
