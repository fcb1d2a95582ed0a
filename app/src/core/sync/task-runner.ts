import { createStore, type StoreApi } from "zustand/vanilla";
import { getBackoffDelayMs } from "../backoff";
import type { ConnectivityMonitor } from "../connectivity/connectivity-monitor";
import { isRefusal } from "./failures";

export interface TaskControls {
  /** Aborts when the task is no longer listed, or the runner closes. */
  readonly signal: AbortSignal;
  readonly onProgress: (fraction: number) => void;
}

export interface Task {
  readonly key: string;
  /** On success, changes the source so that the task is no longer listed. */
  readonly run: (controls: TaskControls) => Promise<void>;
}

export type TaskState =
  | { readonly status: "running"; readonly progress: number }
  | { readonly status: "failed"; readonly error: unknown };

export interface TaskRunner {
  /** By task key. A task that waits for its turn has no state. */
  readonly store: StoreApi<Partial<Record<string, TaskState>>>;
  /** Restarts a failed task without waiting for its backoff. */
  readonly retryTask: (key: string) => void;
  readonly scheduleTasks: () => void;
  readonly close: () => void;
}

interface TaskRunnerOptions {
  /** The store that `listTasks` derives its result from. */
  readonly source: { subscribe(listener: () => void): () => void };
  /** In order of priority. */
  readonly listTasks: () => Task[];
  readonly concurrency: number;
  readonly connectivity: ConnectivityMonitor;
}

/** Runs the listed tasks while online. A failure is retried with backoff, unless it is a refusal. */
export function startTaskRunner({
  source,
  listTasks,
  concurrency,
  connectivity,
}: TaskRunnerOptions): TaskRunner {
  const store = createStore<Partial<Record<string, TaskState>>>(() => ({}));
  const controllers = new Map<string, AbortController>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  const failureCounts = new Map<string, number>();
  let isClosed = false;

  function clearState(key: string): void {
    clearTimeout(retryTimers.get(key));
    retryTimers.delete(key);
    const { [key]: _cleared, ...otherStates } = store.getState();
    store.setState(otherStates, true);
  }

  function forgetTask(key: string): void {
    failureCounts.delete(key);
    clearState(key);
  }

  function retryTask(key: string): void {
    if (store.getState()[key]?.status !== "failed") return;
    clearState(key);
    scheduleTasks();
  }

  function recordFailure(key: string, error: unknown): void {
    const failureCount = (failureCounts.get(key) ?? 0) + 1;
    failureCounts.set(key, failureCount);
    if (!isRefusal(error)) {
      const delayMs = getBackoffDelayMs(failureCount);
      retryTimers.set(
        key,
        setTimeout(() => retryTask(key), delayMs),
      );
    }
    store.setState({ [key]: { status: "failed", error } });
  }

  async function runTask({ key, run }: Task): Promise<void> {
    const controller = new AbortController();
    const onProgress = (progress: number): void =>
      store.setState({ [key]: { status: "running", progress } });
    controllers.set(key, controller);
    onProgress(0);
    try {
      await run({ signal: controller.signal, onProgress });
      forgetTask(key);
    } catch (error) {
      const { isOnline } = connectivity.store.getState();
      if (controller.signal.aborted || !isOnline) forgetTask(key);
      else recordFailure(key, error);
    }
    controllers.delete(key);
    scheduleTasks();
  }

  function scheduleTasks(): void {
    const tasks = isClosed ? [] : listTasks();
    const listedKeys = new Set(tasks.map(({ key }) => key));
    for (const key of Object.keys(store.getState())) {
      if (listedKeys.has(key)) continue;
      const controller = controllers.get(key);
      if (controller) controller.abort();
      else forgetTask(key);
    }

    if (!connectivity.store.getState().isOnline) return;
    for (const task of tasks) {
      if (controllers.size < concurrency && !store.getState()[task.key])
        void runTask(task);
    }
  }

  const subscriptions = [
    source.subscribe(scheduleTasks),
    connectivity.store.subscribe(() => {
      // Offline, these tasks are waiting rather than failed; online, they are due.
      for (const key of [...retryTimers.keys()]) clearState(key);
      scheduleTasks();
    }),
  ];
  scheduleTasks();

  return {
    store,
    retryTask,
    scheduleTasks,
    close() {
      isClosed = true;
      for (const unsubscribe of subscriptions) unsubscribe();
      scheduleTasks();
    },
  };
}
