import {Redirect} from 'expo-router';
import {useState} from 'react';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';

import PlaceChooser from '@/components/choosing/PlaceChooser';
import StackScreen from '@/components/common/StackScreen';
import {chosenEntries} from '@/store/choiceStore';

export default function PlaceRoute() {
  // They stay on show while the screen slides away.
  const [entries] = useState(chosenEntries);
  if (!entries.length) return <Redirect href="/search" />;
  return (
    <KeyboardAvoidingView behavior="padding" style={{flex: 1}}>
      <StackScreen paper title="Set the place">
        <PlaceChooser entries={entries} />
      </StackScreen>
    </KeyboardAvoidingView>
  );
}
