import {Text} from 'react-native';

/** GeoNames' licence asks for this. */
export default function PlaceCredit() {
  return (
    <Text className="text-caption text-soft">
      Place names are adapted from GeoNames (geonames.org), under CC BY 4.0.
      Airports are from OurAirports, and coasts and states from Natural Earth.
    </Text>
  );
}
