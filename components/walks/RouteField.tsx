import {router} from 'expo-router';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import IconButton from '@/components/common/IconButton';
import Row from '@/components/common/Row';
import {KIND_LOOKS} from '@/constants/looks';
import {describeTravel} from '@/domain/walks/describeLength';
import {NO_ROUTE} from '@/domain/walks/route';
import {useEntryFields} from '@/hooks/editor/useDraft';
import {useRecorder} from '@/hooks/walks/useRecorder';
import {formats} from '@/services/formats';
import {confirmLoss} from '@/store/dialogStore';
import {changeEntry} from '@/store/draftStore';

export default function RouteField({canRecord}: {canRecord: boolean}) {
  const {id, route, ...lengths} = useEntryFields(
    'route',
    'distanceM',
    'riddenM',
  );
  const {run} = useRecorder();
  const draw = () => router.navigate({pathname: '/draw/[id]', params: {id}});

  async function remove() {
    const confirmed = await confirmLoss({
      title: 'Remove the route?',
      message: 'The rest of the entry stays.',
      proceed: 'Remove',
      stay: 'Keep it',
    });
    if (confirmed) changeEntry(id, NO_ROUTE);
  }

  if (!route)
    return (
      <View className="flex-row flex-wrap gap-2">
        <Button
          look="plain"
          icon="vector-polyline"
          label="Draw route"
          className="grow"
          onPress={draw}
        />
        {canRecord && (
          <Button
            look="plain"
            icon="record-circle-outline"
            label="Record"
            className="grow"
            onPress={() => run(id)}
          />
        )}
      </View>
    );

  return (
    <View className="rounded-xl border border-divider pl-3 pr-1">
      <Row icon={KIND_LOOKS.walk.icon} label={describeTravel(lengths, formats)}>
        <View className="flex-row">
          <IconButton
            icon="content-cut"
            label="Trim route"
            onPress={() =>
              router.navigate({pathname: '/trim/[id]', params: {id}})
            }
          />
          <IconButton icon="pencil-outline" label="Edit route" onPress={draw} />
          <IconButton
            icon="trash-can-outline"
            label="Remove route"
            onPress={remove}
          />
        </View>
      </Row>
    </View>
  );
}
