import {router} from 'expo-router';

import IconButton from '@/components/common/IconButton';
import {closePlaceSearch} from '@/store/placeSearchStore';

export default function SaveAreaButton() {
  return (
    <IconButton
      icon="tray-arrow-down"
      tone="soft"
      label="Save this area"
      onPress={() => {
        closePlaceSearch();
        router.push('/save-area');
      }}
    />
  );
}
