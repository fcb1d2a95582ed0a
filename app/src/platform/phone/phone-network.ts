import NetInfo from "@react-native-community/netinfo";
import type { NetworkMonitor } from "../../core/device";

export function createPhoneNetworkMonitor(): NetworkMonitor {
  // The connectivity monitor probes our server. Unless disabled before the first
  // listener, NetInfo would also probe a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    onChange: (listener) =>
      NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false),
      ),
  };
}
