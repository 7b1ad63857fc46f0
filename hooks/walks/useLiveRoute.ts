import {useIsFocused} from 'expo-router';
import {useEffect, useMemo, useState} from 'react';

import type {Point} from '@/domain/records/schemas';
import {thinLine} from '@/domain/walks/thinning';
import {useAccount} from '@/hooks/account/useAccount';
import {reportFailure} from '@/store/noticeStore';
import {usePresenceStore} from '@/store/presenceStore';
import {useRecordingStore} from '@/store/recordingStore';

const TOLERANCE_M = 3;
const NOTHING_READ = {id: '', legs: 0, lines: [] as Point[][]};

/** The segments recorded so far. While nobody is looking, fixes redraw nothing. */
export function useLiveRoute() {
  const {walks} = useAccount();
  const foreground = usePresenceStore(state => state.foreground);
  const inSight = useIsFocused() && foreground;
  const recording = useRecordingStore(state =>
    inSight ? state.recording : null,
  );
  const {id, fullLegs = 0, leg} = recording ?? {};
  const [latest, setRead] = useState(NOTHING_READ);
  const read =
    latest.id === id && latest.legs <= fullLegs ? latest : NOTHING_READ;

  useEffect(() => {
    if (!id || read.legs === fullLegs) return;
    walks.readFullLegs(fullLegs, read.legs).then(legs => {
      const added = legs.flat().map(line => thinLine(line, TOLERANCE_M));
      setRead({id, legs: fullLegs, lines: [...read.lines, ...added]});
    }, reportFailure('The walk so far could not be drawn.'));
  }, [walks, id, fullLegs, read]);

  return useMemo(
    () => [...read.lines, ...(leg ?? [])].filter(line => line.length > 1),
    [read, leg],
  );
}
