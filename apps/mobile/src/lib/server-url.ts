import Constants from 'expo-constants';

/** A development build with no SERVER_URL looks for the demo on the machine that serves it. */
const besideBundler = () =>
  `http://${Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost'}:4000`;

export const serverUrl = () =>
  String(Constants.expoConfig?.extra?.serverUrl ?? besideBundler()).replace(/\/$/, '');
