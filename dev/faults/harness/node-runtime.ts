import {
  clearInterval,
  clearTimeout,
  setInterval,
  setTimeout,
} from "node:timers";
import { timeoutManager } from "@tanstack/react-query";
import { WebSocket } from "ws";

/** Node 20 has no global WebSocket, and this one throws on an error that has no listener. */
class AppWebSocket extends WebSocket {
  constructor(url: string) {
    super(url);
    this.on("error", () => undefined);
  }
}
Object.assign(globalThis, { WebSocket: AppWebSocket });

// A killed app never clears its query cache, whose timers would keep Node running for days.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});
