import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

import {MINUTE_MS} from '@/domain/dates';
import {hereAndNow} from '@/services/device';

/** The date where the phone is. It follows midnight, and a change of zone. */
export function useToday() {
  const [today, setToday] = useState(() => hereAndNow().localDate);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    // On each minute, since no event tells of a new zone or a corrected clock.
    function look() {
      setToday(hereAndNow().localDate);
      clearTimeout(timer);
      timer = setTimeout(look, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    look();
    const subscription = AppState.addEventListener('change', look);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);

  return today;
}
