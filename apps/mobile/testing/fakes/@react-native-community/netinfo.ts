import { resettable, subscribe } from '../../resettable';

const listeners = new Set<(state) => void>();

export const fakeNetInfo = resettable(() => ({ isConnected: true, configuration: null }));

/** Tests use `network.cut` and `network.restore`, which also stop and start the traffic. */
export function announceLink(isConnected) {
  fakeNetInfo.isConnected = isConnected;
  listeners.forEach((listener) => listener({ isConnected }));
}

export default {
  configure: (configuration) => void (fakeNetInfo.configuration = configuration),
  addEventListener(listener) {
    listener({ isConnected: fakeNetInfo.isConnected });
    return subscribe(listeners, listener).remove;
  },
};
