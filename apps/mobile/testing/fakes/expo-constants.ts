import { resettable } from '../resettable';

export const serverAddress = { url: 'http://127.0.0.1:1' };

/** What the build puts in `extra`. */
export const fakeBuild = resettable(() => ({
  crashReports: false,
  googleMaps: { android: false, ios: false },
}));

export const ExecutionEnvironment = { Bare: 'bare', StoreClient: 'storeClient' };

export default {
  executionEnvironment: ExecutionEnvironment.Bare,
  get expoConfig() {
    const extra = { ...fakeBuild, serverUrl: serverAddress.url };
    return { name: 'Repair Dispatch', scheme: 'repairdispatch', version: '0.0.0', extra };
  },
};
