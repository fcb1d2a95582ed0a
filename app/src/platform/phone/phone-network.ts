import NetInfo from "@react-native-community/netinfo";
import type { NetworkMonitor } from "../../core/device";

export function createPhoneNetworkMonitor(serverUrl: string): NetworkMonitor {
  // Must precede the first listener, which would start a probe of a Google host.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    // Any status proves that the server is reachable.
    reachabilityTest: () => Promise.resolve(true),
    useNativeReachability: false,
  });

  return {
    onChange: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
