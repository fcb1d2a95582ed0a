import { Mutex } from "async-mutex";
import type { InstanceCoordinator } from "../../core/device";

/** A phone runs one instance of the app, so a broadcast has no receiver. */
export function createPhoneInstanceCoordinator(): InstanceCoordinator {
  const mutexes = new Map<string, Mutex>();
  return {
    runExclusive(lockName, task) {
      const mutex = mutexes.get(lockName) ?? new Mutex();
      mutexes.set(lockName, mutex);
      return mutex.runExclusive(task);
    },
    broadcast() {},
    onBroadcast: () => () => {},
  };
}
