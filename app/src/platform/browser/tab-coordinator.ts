import type { InstanceCoordinator } from "../../core/device";

export function createTabCoordinator(channelName: string): InstanceCoordinator {
  const channel = new BroadcastChannel(channelName);
  return {
    runExclusive: async (lockName, task) =>
      await navigator.locks.request(`${channelName}:${lockName}`, task),
    broadcast: (topic) => channel.postMessage(topic),
    onBroadcast(topic, listener) {
      function handleMessage({ data }: MessageEvent<string>): void {
        if (data === topic) listener();
      }
      channel.addEventListener("message", handleMessage);
      return () => channel.removeEventListener("message", handleMessage);
    },
  };
}
