import {useEffect, useState} from 'react';
import {Text, View} from 'react-native';

import Loading from '@/components/common/Loading';
import RadioRow from '@/components/common/RadioRow';
import Sheet from '@/components/common/Sheet';
import type {NearCity} from '@/domain/places/cities';
import {setCity} from '@/domain/places/naming';
import {joinWithDots} from '@/domain/text';
import {useAccount} from '@/hooks/account/useAccount';
import {useDraft, useEntryFields} from '@/hooks/editor/useDraft';
import {formats} from '@/services/formats';
import {reviseDraft} from '@/store/draftStore';

function remark(cities: NearCity[] | 'failed') {
  if (cities === 'failed')
    return 'The cities around here need a connection. The entry will get its city once you have one.';
  return cities.length
    ? 'The Atlas counts this entry for:'
    : 'There is no city near this pin.';
}

export default function CitySheet({onClose}: {onClose(): void}) {
  const {naming} = useAccount();
  const {id, lat, lng, city} = useEntryFields('lat', 'lng', 'city');
  const zoom = useDraft(draft => draft.pinZoom);
  const [cities, setCities] = useState<NearCity[] | 'failed'>();

  useEffect(() => {
    if (lat !== null && lng !== null)
      naming.findCities({lat, lng}, zoom).then(
        ({near}) => setCities(near),
        () => setCities('failed'),
      );
  }, [naming, lat, lng, zoom]);

  function choose(chosen: NearCity) {
    reviseDraft(id, ({entry}) => ({
      entry: {...entry, ...setCity(entry, chosen)},
    }));
    onClose();
  }

  return (
    <Sheet title="City" onClose={onClose}>
      {cities ? (
        <Text className="text-label text-soft">{remark(cities)}</Text>
      ) : (
        <Loading />
      )}
      {Array.isArray(cities) && (
        <View role="radiogroup" aria-label="Cities nearby">
          {cities.map(near => (
            <RadioRow
              key={`${near.lat},${near.lng}`}
              label={near.name}
              detail={joinWithDots(
                near.detail,
                formats.distance(near.km * 1000),
              )}
              checked={near.city === city}
              onPress={() => choose(near)}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
