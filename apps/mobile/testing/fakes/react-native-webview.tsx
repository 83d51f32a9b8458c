import { View } from 'react-native';

/** Find it by its label, then read `props.source` or fire `navigationStateChange`. */
export const WebView = (props) => <View {...props} />;
