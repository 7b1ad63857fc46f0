import {useMemo, useState} from 'react';
import {Text, View} from 'react-native';
import Animated, {useAnimatedRef} from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import Badge from '@/components/common/Badge';
import Card from '@/components/common/Card';
import Icon from '@/components/common/Icon';
import ListEnd from '@/components/common/ListEnd';
import Tap from '@/components/common/Tap';
import {countByGroup} from '@/domain/groups';
import type {Group} from '@/domain/records/schemas';
import {joinWithDots} from '@/domain/text';
import {useTimeline} from '@/hooks/timeline/useTimeline';
import {formats} from '@/services/formats';
import {haptics} from '@/services/haptics';
import {showStory} from '@/services/navigation';

import {moveGroup} from './groupActions';
import {groupLook} from './groupLook';

type CardProps = {group: Group; count: string; onPress(): void};

function GroupCard({group, count, onPress}: CardProps) {
  return (
    <Card className="flex-row items-center">
      <Tap
        aria-label={joinWithDots(group.name, count)}
        testID="group"
        className="flex-1 flex-row items-center gap-3 py-2.5 pl-3.5"
        onPress={onPress}
      >
        <Badge {...groupLook(group)} size={34} />
        <View className="flex-1">
          <Text className="text-base font-semibold text-ink">{group.name}</Text>
          <Text className="text-caption text-soft">{count}</Text>
        </View>
      </Tap>
      <Sortable.Handle>
        <View
          testID="drag-handle"
          className="h-14 w-14 items-center justify-center"
        >
          <Icon name="drag-horizontal-variant" tone="soft" />
        </View>
      </Sortable.Handle>
    </Card>
  );
}

type Props = {groups: readonly Group[]};

export default function GroupList({groups}: Props) {
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const timeline = useTimeline();
  const counts = useMemo(() => countByGroup(timeline), [timeline]);
  // The grid keeps a dropped order until it is mounted anew.
  const [failedMoves, setFailedMoves] = useState(0);

  return (
    <Animated.ScrollView ref={scroller}>
      <View className="gap-3 p-4">
        <Sortable.Grid
          key={failedMoves}
          customHandle
          data={[...groups]}
          rowGap={8}
          overDrag="vertical"
          dragActivationDelay={0}
          activeItemScale={1.03}
          inactiveItemOpacity={1}
          scrollableRef={scroller}
          onDragStart={haptics.select}
          onOrderChange={haptics.select}
          onDragEnd={async ({key, toIndex}) => {
            if (!(await moveGroup(key, toIndex)))
              setFailedMoves(failedMoves + 1);
          }}
          renderItem={({item}) => (
            <GroupCard
              group={item}
              count={formats.entries(counts.get(item.id) ?? 0)}
              onPress={() => showStory(`group:${item.id}`)}
            />
          )}
        />
        <Text className="text-caption text-soft">
          Drag a handle to reorder. Tap a group to read it, or to edit it.
        </Text>
      </View>
      <ListEnd aboveBar />
    </Animated.ScrollView>
  );
}
