import NetInfo from '@react-native-community/netinfo';
import { serviceRoutes } from '@repair/contract/service';

import type { Stop } from '@/lib/listeners';
import { serverUrl } from '@/lib/server-url';

/** Reports changes of the phone's link, which says little about whether our server answers. */
export function onNetworkChange(listener: (hasLink: boolean) => void): Stop {
  // Left alone, netinfo probes a Google address. The connection service does the probing.
  NetInfo.configure({
    reachabilityUrl: serverUrl() + serviceRoutes.health.path,
    reachabilityShouldRun: () => false,
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
