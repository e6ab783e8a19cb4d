import { createTaskQueue } from '@/utils/task-queue';

type RequestTask = (signal: AbortSignal) => Promise<void>;

/** Runs idempotent requests one at a time, so that an older response never overwrites a newer one. */
export interface RequestQueue {
  runRequest(task: RequestTask): Promise<void>;
  /** Aborts the active request, which then runs again at the end of the queue. */
  restartActiveRequest(): void;
  close(): void;
}

export function createRequestQueue(): RequestQueue {
  const enqueueTask = createTaskQueue();
  let activeController: AbortController | undefined;
  let isClosed = false;

  async function runRequest(task: RequestTask): Promise<void> {
    const controller = new AbortController();

    try {
      await enqueueTask(async () => {
        if (!isClosed) {
          activeController = controller;
          await task(controller.signal);
        }
      });
    } catch (error) {
      if (!controller.signal.aborted) {
        throw error;
      }
      await runRequest(task);
    }
  }

  return {
    runRequest,
    restartActiveRequest: () => activeController?.abort(),
    close() {
      isClosed = true;
      activeController?.abort();
    },
  };
}
