import Banner from '@/components/common/Banner';
import {services} from '@/services/services';
import {dismissDenial, useLocationStore} from '@/store/locationStore';

export default function DeniedBanner() {
  const shown = useLocationStore(
    state => state.access === 'denied' && !state.denialDismissed,
  );
  return shown ? (
    <Banner
      icon="crosshairs-off"
      message="Location is off."
      action={{label: 'Open settings', onPress: services().openSystemSettings}}
      onDismiss={dismissDenial}
    />
  ) : null;
}
