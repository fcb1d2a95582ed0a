import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import type { Device } from "../../../app/src/core/device";

type ServiceDevice = Pick<
  Device,
  "files" | "secrets" | "instances" | "network"
>;

type AsyncMethod = (...parameters: unknown[]) => Promise<unknown>;

/** After `signal` aborts, no storage call takes effect or returns, as in a killed process. */
export function createKillableDevice(
  device: ServiceDevice,
  signal: AbortSignal,
): ServiceDevice {
  function guardMethods<Store extends object>(store: Store): Store {
    const methods = store as Record<string, AsyncMethod>;
    const entries = Object.keys(methods).map((name): [string, AsyncMethod] => [
      name,
      async (...parameters) => {
        // Lets network events, and a kill, fall between any two storage calls.
        await yieldToEventLoop();
        if (signal.aborted) return new Promise(() => {});
        return methods[name](...parameters);
      },
    ]);
    return Object.fromEntries(entries) as Store;
  }

  return {
    ...device,
    files: guardMethods(device.files),
    secrets: guardMethods(device.secrets),
  };
}
