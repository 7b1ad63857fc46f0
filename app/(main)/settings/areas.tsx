import {router} from 'expo-router';

import AreaCard from '@/components/areas/AreaCard';
import AreasWifiRow from '@/components/areas/AreasWifiRow';
import Button from '@/components/common/Button';
import EmptyState from '@/components/common/EmptyState';
import PageActions from '@/components/common/PageActions';
import ScrollBody from '@/components/common/ScrollBody';
import Section from '@/components/common/Section';
import StackScreen from '@/components/common/StackScreen';
import {useAreaStore} from '@/store/areaStore';

const chooseArea = () => router.push('/save-area');

export default function AreasRoute() {
  const areas = useAreaStore(state => state.areas);
  return (
    <StackScreen title="Saved areas">
      <ScrollBody>
        {areas.length ? (
          <>
            {[...areas].reverse().map(area => (
              <AreaCard key={area.id} area={area} />
            ))}
            <Section note="Keep Inkmile open until an area is saved. Signing out removes them all.">
              <AreasWifiRow />
            </Section>
            <PageActions>
              <Button
                icon="plus"
                label="Save another area"
                onPress={chooseArea}
              />
            </PageActions>
          </>
        ) : (
          <EmptyState
            icon="map-check-outline"
            title="No saved areas yet"
            hint="Save one before you travel. Its map, place names and place search then work with no signal."
            action={{label: 'Save an area', onPress: chooseArea}}
          />
        )}
      </ScrollBody>
    </StackScreen>
  );
}
