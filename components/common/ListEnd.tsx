import {View} from 'react-native';

import {useClearance} from '@/store/clearanceStore';

import SafeArea from './SafeArea';

/** Room to scroll a list's last row clear of a notice, and of the home bar unless a bar clears that. */
export default function ListEnd({aboveBar}: {aboveBar?: boolean}) {
  return (
    <SafeArea bottom={!aboveBar}>
      <View style={{height: useClearance('notice')}} />
    </SafeArea>
  );
}
