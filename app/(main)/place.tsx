import {Redirect} from 'expo-router';
import {useState} from 'react';

import PlaceChooser from '@/components/choosing/PlaceChooser';
import {chosenEntries} from '@/store/choiceStore';

export default function PlaceRoute() {
  // They stay on show while the screen slides away.
  const [entries] = useState(chosenEntries);
  if (!entries.length) return <Redirect href="/search" />;
  return <PlaceChooser entries={entries} />;
}
