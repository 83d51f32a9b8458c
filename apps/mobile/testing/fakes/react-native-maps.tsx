import { View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';

/** A test reads `coordinate` from a marker's props, and `camera` from the map's. */
export const Marker = (props) => <View testID="google-marker" {...props} />;

export default function MapView(props) {
  return <View testID="google-map" {...props} />;
}
