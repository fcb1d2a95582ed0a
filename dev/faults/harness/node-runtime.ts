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

/** `timer` is untyped because React Native's declarations make it a number. */
function unrefTimer(timer: unknown): NodeJS.Timeout {
  return (timer as NodeJS.Timeout).unref();
}

// A killed app never clears its query cache, whose timers would keep Node running for days.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => unrefTimer(setTimeout(callback, delayMs)),
  setInterval: (callback, delayMs) =>
    unrefTimer(setInterval(callback, delayMs)),
  clearTimeout,
  clearInterval,
});
