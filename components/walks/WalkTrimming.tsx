import {useDeferredValue, useMemo, useState} from 'react';

import BottomBar from '@/components/common/BottomBar';
import Button from '@/components/common/Button';
import StackScreen from '@/components/common/StackScreen';
import MapCanvas from '@/components/map/MapCanvas';
import type {Entry} from '@/domain/records/schemas';
import {describeTravel} from '@/domain/walks/describeLength';
import {keepRides, type Span} from '@/domain/walks/rides';
import {decodeRoute} from '@/domain/walks/route';
import {sliceRoute, trimWalk} from '@/domain/walks/trimming';
import {formats} from '@/services/formats';
import {goBack} from '@/services/navigation';
import {changeEntry} from '@/store/draftStore';

import Readout from './Readout';
import TrimSlider from './TrimSlider';

const STEPS = 100;

function KeptRoute({entry, span}: {entry: Entry; span: Span}) {
  const {route, distanceM, mood} = entry;
  const whole = useMemo(() => decodeRoute(route), [route]);
  const shapes = useMemo(() => {
    const segments = sliceRoute(whole, distanceM ?? 0, span);
    const points = segments.flat();
    return {
      framing: {fit: points},
      lines: [{segments, mood}],
      dots: [...points.slice(0, 1), ...points.slice(-1)],
    };
  }, [whole, distanceM, mood, span]);
  return <MapCanvas still label="Map of the route that is kept" {...shapes} />;
}

/** Nothing changes until Done, so Back gives the whole route back. */
export default function WalkTrimming({entry: live}: {entry: Entry}) {
  // The sliders keep their scale while the screen slides away.
  const [entry] = useState(live);
  const length = entry.distanceM ?? 0;
  const step = length / STEPS;
  const [span, setSpan] = useState<Span>([0, length]);
  const [start, end] = span;

  function finish() {
    if (end - start < length) changeEntry(entry.id, trimWalk(entry, span));
    goBack();
  }

  return (
    <StackScreen
      paper
      title="Trim the route"
      actions={<Button label="Done" className="mr-2" onPress={finish} />}
    >
      <KeptRoute entry={entry} span={useDeferredValue(span)} />
      <BottomBar className="gap-1 py-4 pl-4 pr-2">
        <Readout
          value={describeTravel(
            {distanceM: end - start, ...keepRides(entry, span)},
            formats,
          )}
          hint="Slide either end to leave out a ride or a false start."
        />
        <TrimSlider
          end="Start"
          {...{length, step, value: start}}
          onChange={to => setSpan([Math.max(0, Math.min(to, end - step)), end])}
        />
        <TrimSlider
          end="End"
          {...{length, step, value: end}}
          onChange={to =>
            setSpan([start, Math.min(length, Math.max(to, start + step))])
          }
        />
      </BottomBar>
    </StackScreen>
  );
}
