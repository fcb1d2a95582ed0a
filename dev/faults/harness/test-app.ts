import { randomUUID } from "node:crypto";
import { createHttpApi } from "../../../app/src/core/api/http-api";
import type { SolewrightApi } from "../../../app/src/core/api/solewright-api";
import {
  createSessionController,
  type SessionController,
  type SessionState,
} from "../../../app/src/core/auth/session-controller";
import type { UserSession } from "../../../app/src/core/auth/user-session";
import {
  startConnectivityMonitor,
  type ConnectivityMonitor,
} from "../../../app/src/core/connectivity/connectivity-monitor";
import { createMemoryDevice, type MemoryDevice } from "../../memory-device";
import type { Fault, Interceptor } from "./fault-proxy";
import { createKillableDevice } from "./killable-device";
import "./node-runtime";
import type { TestBackend } from "./test-backend";
import { waitUntil } from "./wait-until";

interface AppProcess {
  readonly api: SolewrightApi;
  readonly connectivity: ConnectivityMonitor;
  readonly sessions: SessionController;
  readonly killController: AbortController;
}

/** The app's real services and HTTP client, without screens, on one device. */
export class TestApp {
  /** Decides the fault of each request while the device is connected. */
  interceptor: Interceptor = () => undefined;
  /** The request lines that left the device. */
  readonly requests: string[] = [];
  email = `${randomUUID()}@example.com`;
  isConnected = true;
  private process!: AppProcess;

  constructor(
    readonly backend: TestBackend,
    public device: MemoryDevice = createMemoryDevice(),
    readonly files = device.files,
  ) {}

  get state(): SessionState {
    return this.process.sessions.store.getState();
  }

  get session(): UserSession {
    const { state } = this;
    if (state.status !== "signed_in")
      throw new Error(`The session status is "${state.status}"`);
    return state.session;
  }

  get isOnline(): boolean {
    return this.process.connectivity.store.getState().isOnline;
  }

  async start(): Promise<void> {
    const route = this.backend.proxy.addRoute((request) => {
      if (!this.isConnected) return "drop_request";
      this.requests.push(request.line);
      return this.interceptor(request);
    });
    const killController = new AbortController();
    const device = createKillableDevice(
      { ...this.device, files: this.files },
      killController.signal,
    );
    const api = createHttpApi({ serverUrl: route.url, device });
    const connectivity = startConnectivityMonitor(api, device.network);
    const sessions = createSessionController(api, device, connectivity);
    killController.signal.addEventListener("abort", () => {
      route.remove();
      // This only stops timers: the process can no longer store or send anything.
      connectivity.close();
      void sessions.close();
    });
    this.process = { api, connectivity, sessions, killController };
    await sessions.restoreSession();
  }

  kill(): void {
    this.process.killController.abort();
    this.device = this.device.restart();
  }

  async restart(): Promise<void> {
    this.kill();
    await this.start();
  }

  /** An unknown `email` signs up as a clinician. */
  async signIn(email = this.email): Promise<void> {
    await this.process.api.requestCode(email);
    const code = this.backend.inbox.getLatestCode(email)!;
    await this.process.sessions.signIn({ email, code, role: "clinic" });
  }

  signOut(): Promise<void> {
    return this.process.sessions.signOut();
  }

  /** Resolves when the app has noticed. */
  async setConnected(isConnected: boolean): Promise<void> {
    this.isConnected = isConnected;
    this.device.setConnected(isConnected);
    await waitUntil(() => this.isOnline === isConnected);
  }

  /** Applies `fault` to the next `count` requests whose line matches `pattern`. */
  injectFault(pattern: RegExp, fault: Fault, count = 1): void {
    const previousInterceptor = this.interceptor;
    let remainingCount = count;
    this.interceptor = (request) =>
      pattern.test(request.line) && remainingCount-- > 0
        ? fault
        : previousInterceptor(request);
  }

  clearFaults(): void {
    this.interceptor = () => undefined;
  }

  countRequests(pattern: RegExp): number {
    return this.requests.filter((line) => pattern.test(line)).length;
  }
}
