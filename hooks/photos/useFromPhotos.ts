import {router, useNavigation} from 'expo-router';
import {usePreventRemove} from 'expo-router/react-navigation';
import {useEffect, useRef} from 'react';

import {pinOf} from '@/domain/photos/proposals';
import {tickedIn} from '@/domain/photos/roll';
import {useAccount} from '@/hooks/account/useAccount';
import {confirmLoss} from '@/store/dialogStore';
import {showOnMap} from '@/store/mapStore';
import {usePhotosStore} from '@/store/photosStore';

export function useFromPhotos() {
  const {transfers} = useAccount();
  const stage = usePhotosStore(state => state.stage);
  const navigation = useNavigation();
  const isLeft = useRef(false);

  const isEdited =
    stage.step !== 'start' &&
    stage.step !== 'adding' &&
    stage.roll.proposals.some(({edited}) => edited);
  usePreventRemove(isEdited, async ({data}) => {
    const discard = await confirmLoss({
      title: 'Discard these entries?',
      message: 'They have not been added. Your photos stay in your library.',
      proceed: 'Discard',
      stay: 'Keep choosing',
    });
    isLeft.current = discard;
    if (discard) navigation.dispatch(data.action);
  });

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        isLeft.current ||= !isEdited;
      }),
    [navigation, isEdited],
  );

  useEffect(
    () => () => {
      // Android also takes the screen down by itself, which discards nothing.
      if (!isLeft.current) return;
      const isOurs = transfers.photos.state.getState().stage.step === 'adding';
      const {step} = transfers.import.state.getState().stage;
      // Adding carries on after the screen is left, and its receipt waits.
      if (isOurs && step !== 'receipt') return;
      void transfers.photos.reset();
      if (isOurs) void transfers.import.reset();
    },
    [transfers],
  );

  function showAdded() {
    if (stage.step === 'adding')
      showOnMap(tickedIn(stage.roll).flatMap(each => pinOf(each) ?? []));
    router.dismissTo('/');
  }

  return {stage, showAdded};
}
