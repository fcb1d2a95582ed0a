import type { NetworkMonitor } from "../../core/device";

export const browserNetwork: NetworkMonitor = {
  onChange(listener) {
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener("online", reportState);
    window.addEventListener("offline", reportState);
    reportState();
    return () => {
      window.removeEventListener("online", reportState);
      window.removeEventListener("offline", reportState);
    };
  },
};
